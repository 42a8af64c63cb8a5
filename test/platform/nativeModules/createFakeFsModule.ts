import fs from 'node:fs/promises';
import { join } from 'node:path';

/** The native half of react-native-fs, over a real directory. Contents cross as base64. */
export function createFakeFsModule(cachesDirectory: string, documentDirectory: string) {
  return {
    getConstants: () => ({ CachesDirectoryPath: cachesDirectory, DocumentDirectoryPath: documentDirectory }),
    mkdir: jest.fn((path: string) => fs.mkdir(path, { recursive: true })),
    writeFile: (path: string, base64: string) => fs.writeFile(path, base64, 'base64'),
    appendFile: jest.fn((path: string, base64: string) => fs.appendFile(path, base64, 'base64')),
    copyFile: jest.fn((sourcePath: string, targetPath: string) => fs.copyFile(sourcePath, targetPath)),
    stat: (path: string) => fs.stat(path),
    exists: (path: string) => fs.stat(path).then(Boolean, () => false),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    readDir: async (path: string) => (await fs.readdir(path)).map(name => ({ name, path: join(path, name) })),

    /** As on iOS, a `length` of 0 reads to the end of the file. */
    async read(path: string, length: number, position: number) {
      const bytes = await fs.readFile(path);
      return bytes.toString('base64', position, length > 0 ? position + length : undefined);
    },
  };
}
