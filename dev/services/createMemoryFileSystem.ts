import type { FileSystem } from '../../src/platform/services';

export interface MemoryFileSystem extends FileSystem {
  /** Stores a copy of `bytes` as a new cache file, and returns its path. */
  addFile(fileName: string, bytes: Uint8Array): string;
  getFileBytes(path: string): Uint8Array<ArrayBuffer>;
  listPaths(): string[];
}

interface MemoryFile {
  /** Its first `byteCount` bytes are the content. */
  buffer: Uint8Array<ArrayBuffer>;
  byteCount: number;
}

function appendBytes(file: MemoryFile, bytes: Uint8Array): void {
  const byteCount = file.byteCount + bytes.length;
  if (byteCount > file.buffer.length) {
    // Doubling the capacity keeps a series of appends linear in time.
    const buffer = new Uint8Array(Math.max(byteCount, file.buffer.length * 2));
    buffer.set(file.buffer);
    file.buffer = buffer;
  }
  file.buffer.set(bytes, file.byteCount);
  file.byteCount = byteCount;
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const filesByPath = new Map<string, MemoryFile>();
  const textEncoder = new TextEncoder();
  let directoryCount = 0;

  function getFile(path: string): MemoryFile {
    const file = filesByPath.get(path);
    if (!file) {
      throw new Error(`ENOENT: no file at path "${path}"`);
    }
    return file;
  }

  function addFile(fileName: string, bytes: Uint8Array): string {
    directoryCount += 1;
    const path = `/cache/${directoryCount}/${fileName}`;
    filesByPath.set(path, { buffer: new Uint8Array(bytes), byteCount: bytes.length });
    return path;
  }

  function getFileBytes(path: string): Uint8Array<ArrayBuffer> {
    const { buffer, byteCount } = getFile(path);
    return buffer.subarray(0, byteCount);
  }

  return {
    addFile,
    getFileBytes,
    listPaths: () => [...filesByPath.keys()],
    createCacheFile: async fileName => addFile(fileName, new Uint8Array()),
    appendText: async (path, text) => appendBytes(getFile(path), textEncoder.encode(text)),
    getByteCount: async path => getFile(path).byteCount,
    readBytes: async (path, offset, byteCount) => getFileBytes(path).slice(offset, offset + byteCount),
    deleteCacheFile: async path => {
      filesByPath.delete(path);
    },
    clearCache: async () => filesByPath.clear(),
  };
}
