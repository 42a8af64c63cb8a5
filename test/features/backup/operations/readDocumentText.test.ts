import { SAMPLE_FILES } from '../../../formats/sampleFiles';
import { createTestServices } from '../../../support/createTestServices';
import { buildFileText, getRefusalMessage, importContent, importDocuments, readSnapshot } from './operationHelpers';

const CLEAN_TEXT = SAMPLE_FILES.backup.text;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('accepted files', () => {
  it.each([
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(JSON.parse(CLEAN_TEXT), reverseKeys, 2)],
    ['no indentation', JSON.stringify(JSON.parse(CLEAN_TEXT))],
  ])('imports the same snippets from a file with %s', async (_description, content) => {
    const referenceServices = await createTestServices();
    await importContent(referenceServices, CLEAN_TEXT);

    expect((await importContent(services, content)).addedCount).toBe(1);
    expect((await readSnapshot(services)).snippets).toEqual((await readSnapshot(referenceServices)).snippets);
  });

  it.each([
    ['library (1).json', undefined],
    ['download', null],
    ['library.json', 0],
  ])('imports %s with the reported size %s', async (name, byteCount) => {
    expect((await importDocuments(services, 'snipwell', { name, content: CLEAN_TEXT, byteCount })).addedCount).toBe(1);
  });

  it('decodes characters that span two chunks', async () => {
    const code = '池'.repeat(200_000);
    await importContent(services, buildFileText({ snippets: [{ title: 'Pool', code }] }));
    expect(services.fileSystem.readBytes).toHaveBeenCalledTimes(3);
    expect((await readSnapshot(services)).snippets[0].code).toBe(code);
  });
});

describe('refused files', () => {
  const notUtf8Cause = 'The file is binary, or text that isn’t saved as UTF-8.';

  it.each([
    ['other JSON', '{"name":"app"}', 'The file isn’t a Snipwell export or backup.'],
    ['a truncated file', CLEAN_TEXT.slice(0, -40), 'The file is cut short or damaged.'],
    [
      'a file that ends inside a character',
      Buffer.from('{"a":"池').subarray(0, -1),
      'The file is cut short or damaged.',
    ],
    ['an empty file', '', 'The file is empty.'],
    ['a blank file', '\uFEFF \n', 'The file is empty.'],
    ['Latin-1', Buffer.from('{"title":"Größe"}', 'latin1'), notUtf8Cause],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), notUtf8Cause],
    ['UTF-16 without a byte order mark', Buffer.from('{}', 'utf16le'), notUtf8Cause],
  ])('refuses %s with the cause, and changes nothing', async (_description, content, cause) => {
    expect(await getRefusalMessage(importContent(services, content))).toEqual({
      title: 'Not a valid snippet file.',
      cause,
    });
    expect((await readSnapshot(services)).snippetCount).toBe(0);
  });

  it('refuses a newer schemaVersion', async () => {
    const message = await getRefusalMessage(importContent(services, buildFileText({ schemaVersion: 2 })));
    expect(message.title).toBe('Created by a newer version.');
  });

  it.each([
    ['documentPicker', 'copyToCache'],
    ['fileSystem', 'getByteCount'],
    ['fileSystem', 'readBytes'],
  ])('refuses a file as unreadable when %s.%s fails', async (serviceName, methodName) => {
    services[serviceName][methodName].mockRejectedValueOnce(new Error('EIO'));
    await expect(importContent(services, CLEAN_TEXT)).rejects.toMatchObject({ problem: { code: 'unreadable' } });
  });

  it('refuses a file over 200 MB before copying it', async () => {
    const operation = importDocuments(services, 'snipwell', { name: 'a.json', content: '{}', byteCount: 200_000_001 });
    expect((await getRefusalMessage(operation)).cause).toBe('The file is 200.1 MB. The limit is 200 MB.');
    expect(services.documentPicker.copyToCache).not.toHaveBeenCalled();
  });

  it('refuses an oversized file of unreported size before reading it', async () => {
    services.fileSystem.getByteCount.mockResolvedValueOnce(300_000_000);
    const operation = importDocuments(services, 'snipwell', { name: 'a.json', content: '{}', byteCount: null });
    await expect(operation).rejects.toMatchObject({ problem: { code: 'fileTooLarge' } });
    expect(services.fileSystem.readBytes).not.toHaveBeenCalled();
  });
});

describe('the cached copy', () => {
  it.each([
    ['an import', CLEAN_TEXT],
    ['a refusal', Uint8Array.of(0xff)],
  ])('is deleted after %s', async (_description, content) => {
    await Promise.allSettled([importContent(services, content)]);
    expect(services.documentPicker.copyToCache).toHaveBeenCalledTimes(1);
    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it('does not fail the import when it cannot be deleted', async () => {
    services.fileSystem.deleteCacheFile.mockRejectedValueOnce(new Error('EBUSY'));
    expect((await importContent(services, CLEAN_TEXT)).addedCount).toBe(1);
  });
});
