import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import type { FileSystem } from '../services';

async function deleteCacheDirectory(directoryName: string): Promise<void> {
  const directoryPath = `${CachesDirectoryPath}/${directoryName}`;
  if (await exists(directoryPath)) {
    await unlink(directoryPath);
  }
}

/**
 * Each cache file is at `<caches>/<UUID>/<fileName>`, which is also where the document picker puts its copies.
 * The other entries of the caches directory belong to the system.
 */
export function createNativeFileSystem(): FileSystem {
  return {
    async createCacheFile(fileName) {
      const directoryPath = `${CachesDirectoryPath}/${createUuid()}`;
      const path = `${directoryPath}/${fileName}`;
      await mkdir(directoryPath);
      await writeFile(path, '');
      return path;
    },

    // The library's own encoder loops in JavaScript. These functions use Hermes's native TextEncoder and btoa.
    appendText: (path, text) => appendFile(path, toBase64(utf8fromStringLoose(text)), 'base64'),

    getByteCount: async path => (await stat(path)).size,

    async readBytes(path, offset, byteCount) {
      // On iOS, a length of 0 reads to the end of the file.
      return byteCount === 0 ? new Uint8Array() : fromBase64(await read(path, byteCount, offset, 'base64'));
    },

    async deleteCacheFile(path) {
      const [directoryName] = path.split('/').slice(-2);
      if (!isUuid(directoryName)) {
        throw new Error(`path must come from createCacheFile or copyToCache, received "${path}"`);
      }
      await deleteCacheDirectory(directoryName);
    },

    async clearCache() {
      const entryNames = await readdir(CachesDirectoryPath);
      await Promise.all(entryNames.filter(isUuid).map(deleteCacheDirectory));
    },
  };
}
