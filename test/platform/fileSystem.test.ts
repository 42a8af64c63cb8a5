import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createMemoryFileSystem } from '../../dev/services/createMemoryFileSystem';
import { loadNativeServices } from './nativeModules/loadNativeServices';

describe.each([
  ['the native file system', () => loadNativeServices().fileSystem],
  ['the memory file system', createMemoryFileSystem],
])('%s', (_name, createFileSystem) => {
  async function createFile(text: string) {
    const fileSystem = createFileSystem();
    const path = await fileSystem.createCacheFile('library (1).json');
    await fileSystem.appendText(path, text);
    return { fileSystem, path };
  }

  it('ends the path with the file name', async () => {
    const { path } = await createFile('');

    expect(basename(path)).toBe('library (1).json');
  });

  it('creates a separate, empty file for a name that is in use', async () => {
    const { fileSystem, path } = await createFile('abc');

    const secondPath = await fileSystem.createCacheFile('library (1).json');

    expect([await fileSystem.getByteCount(path), await fileSystem.getByteCount(secondPath)]).toEqual([3, 0]);
  });

  it('appends text as UTF-8', async () => {
    const { fileSystem, path } = await createFile('\uFEFFé');

    await fileSystem.appendText(path, '\r\n');
    await fileSystem.appendText(path, '😀');

    expect(Buffer.from(await fileSystem.readBytes(path, 0, 100)).toString('hex')).toBe('efbbbfc3a90d0af09f9880');
  });

  it.each([
    [1, 2, 'bc'],
    [3, 10, 'de'],
    [5, 10, ''],
    [1, 0, ''],
  ])('reads from offset %d at most %d bytes', async (offset, byteCount, expectedText) => {
    const { fileSystem, path } = await createFile('abcde');

    expect(Buffer.from(await fileSystem.readBytes(path, offset, byteCount)).toString()).toBe(expectedText);
  });

  it('deletes one file', async () => {
    const { fileSystem, path } = await createFile('abc');
    const otherPath = await fileSystem.createCacheFile('other.json');

    await fileSystem.deleteCacheFile(otherPath);

    await expect(fileSystem.getByteCount(otherPath)).rejects.toThrow('ENOENT');
    expect(await fileSystem.getByteCount(path)).toBe(3);
  });

  it('clears the cache', async () => {
    const { fileSystem, path } = await createFile('abc');

    await fileSystem.clearCache();

    await expect(fileSystem.getByteCount(path)).rejects.toThrow('ENOENT');
  });

  it('resolves when the file to delete is already gone', async () => {
    const { fileSystem, path } = await createFile('abc');
    await fileSystem.clearCache();

    await expect(fileSystem.deleteCacheFile(path)).resolves.toBeUndefined();
  });
});

describe('the native caches directory', () => {
  it('keeps no directory of a deleted file', async () => {
    const { fileSystem, cachesDirectory } = loadNativeServices();

    await fileSystem.deleteCacheFile(await fileSystem.createCacheFile('library.json'));

    expect(readdirSync(cachesDirectory)).toEqual([]);
  });

  it("loses the document picker's copies and keeps the system's entries in clearCache", async () => {
    const { fileSystem, cachesDirectory } = loadNativeServices();
    const copyDirectory = `${cachesDirectory}/E621E1F8-C36C-495A-93FC-0C247A3E6E5F`;
    mkdirSync(copyDirectory);
    writeFileSync(`${copyDirectory}/document`, '{}');
    mkdirSync(`${cachesDirectory}/com.apple.metal`);

    await fileSystem.clearCache();

    expect(readdirSync(cachesDirectory)).toEqual(['com.apple.metal']);
  });

  it('rejects the deletion of a path that is not a cache file', async () => {
    const { fileSystem, cachesDirectory } = loadNativeServices();

    await expect(fileSystem.deleteCacheFile(`${cachesDirectory}/com.apple.metal/data`)).rejects.toThrow(
      'path must come from createCacheFile or copyToCache',
    );
  });

  it('rejects an append when the disk is full', async () => {
    const { fileSystem, fsModule } = loadNativeServices();
    const path = await fileSystem.createCacheFile('library.json');
    fsModule.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(fileSystem.appendText(path, '{}')).rejects.toThrow('ENOSPC');
  });
});
