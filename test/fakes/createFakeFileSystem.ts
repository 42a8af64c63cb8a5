import { createMemoryFileSystem } from '../../dev/services/createMemoryFileSystem';

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

export function createFakeFileSystem() {
  const fileSystem = createMemoryFileSystem();

  return {
    createCacheFile: jest.fn(fileSystem.createCacheFile),
    appendText: jest.fn(fileSystem.appendText),
    getByteCount: jest.fn(fileSystem.getByteCount),
    readBytes: jest.fn(fileSystem.readBytes),
    deleteCacheFile: jest.fn(fileSystem.deleteCacheFile),
    clearCache: jest.fn(fileSystem.clearCache),
    /** Stores a new cache file, and returns its path. Text is encoded as UTF-8. */
    addFile: (fileName: string, content: string | Uint8Array) => fileSystem.addFile(fileName, Buffer.from(content)),
    getFileText: (path: string) => Buffer.from(fileSystem.getFileBytes(path)).toString(),
    listPaths: fileSystem.listPaths,
  };
}
