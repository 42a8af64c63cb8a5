import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { loadNativeServices } from '../nativeModules/loadNativeServices';

// iOS rejects with a plain object, not an Error.
const CANCELLATION = { code: 'OPERATION_CANCELED' };

/** Saves `text`. The native write leaves `writtenText` in the chosen document. */
async function saveText(platform: 'android' | 'ios', text: string, writtenText: string) {
  const { cachesDirectory, documentPicker, fsModule, pickerModule } = loadNativeServices(platform);
  const path = join(cachesDirectory, 'source.json');
  const uri = join(cachesDirectory, 'document.json');
  writeFileSync(path, text);
  writeFileSync(uri, writtenText);
  pickerModule.writeDocuments.mockResolvedValue([{ uri, error: null }]);

  const outcome = await documentPicker.saveFile({ path, name: 'library.json', mimeType: 'application/json' });
  return { outcome, fsModule, documentText: readFileSync(uri, 'utf8') };
}

describe('pickDocuments', () => {
  it('resolves the name and size of each document', async () => {
    const { documentPicker, pickerModule } = loadNativeServices('android');
    pickerModule.pick.mockResolvedValue([
      { uri: 'content://1', name: 'library (1).json', size: 12, nativeType: 'application/octet-stream' },
      { uri: 'content://2', name: null, size: null, nativeType: null },
    ]);

    expect(await documentPicker.pickDocuments({ allowMultiple: true })).toEqual([
      { uri: 'content://1', name: 'library (1).json', byteCount: 12 },
      { uri: 'content://2', name: 'document', byteCount: null },
    ]);
  });

  it.each([
    ['android', '*/*'],
    ['ios', 'public.item'],
  ] as const)('offers files of every type on %s', async (platform, expectedType) => {
    const { documentPicker, pickerModule } = loadNativeServices(platform);
    pickerModule.pick.mockRejectedValue(CANCELLATION);

    await documentPicker.pickDocuments({ allowMultiple: true });

    expect(pickerModule.pick.mock.lastCall[0]).toMatchObject({ type: [expectedType], allowMultiSelection: true });
  });

  it('resolves no documents when the user cancels', async () => {
    const { documentPicker, pickerModule } = loadNativeServices();
    pickerModule.pick.mockRejectedValue(CANCELLATION);

    expect(await documentPicker.pickDocuments({ allowMultiple: false })).toEqual([]);
  });

  it('rejects with any other error', async () => {
    const { documentPicker, pickerModule } = loadNativeServices();
    pickerModule.pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    await expect(documentPicker.pickDocuments({ allowMultiple: false })).rejects.toEqual({
      code: 'ASYNC_OP_IN_PROGRESS',
    });
  });
});

describe('copyToCache', () => {
  const pickedDocument = { uri: 'content://1', name: 'notes/50%.json', byteCount: null };

  it('decodes the URI of the copy into a path', async () => {
    const { documentPicker, pickerModule } = loadNativeServices();
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///App%20Data/1/document' }]);

    expect(await documentPicker.copyToCache(pickedDocument)).toBe('/App Data/1/document');
  });

  it("does not name the copy after the provider's name", async () => {
    const { documentPicker, pickerModule } = loadNativeServices();
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/1/document' }]);

    await documentPicker.copyToCache(pickedDocument);

    expect(pickerModule.keepLocalCopy).toHaveBeenCalledWith({
      files: [{ uri: 'content://1', fileName: 'document' }],
      destination: 'cachesDirectory',
    });
  });

  it('rejects when the library resolves an error status', async () => {
    const { documentPicker, pickerModule } = loadNativeServices();
    pickerModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Permission denied' }]);

    await expect(documentPicker.copyToCache(pickedDocument)).rejects.toThrow('Permission denied');
  });

  it('resolves an empty file for an empty document, which Android reports as an error', async () => {
    const { documentPicker, fileSystem, pickerModule } = loadNativeServices('android');
    pickerModule.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied to the destination file' },
    ]);

    const path = await documentPicker.copyToCache(pickedDocument);

    expect(await fileSystem.getByteCount(path)).toBe(0);
  });
});

describe.each([
  ['android', 'saveDocument'],
  ['ios', 'writeDocuments'],
] as const)('saveFile on %s', (platform, dialogMethodName) => {
  const file = { path: '/caches/1/library #1.json', name: 'library #1.json', mimeType: 'application/json' };

  it('opens the dialog with an encoded URI, the name and the type, and keeps the source', async () => {
    const { documentPicker, pickerModule } = loadNativeServices(platform);
    pickerModule[dialogMethodName].mockRejectedValue(CANCELLATION);

    await documentPicker.saveFile(file);

    expect(pickerModule[dialogMethodName]).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/1/library%20%231.json'],
      fileName: 'library #1.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('resolves "saved" after the write', async () => {
    const { outcome } = await saveText(platform, '[1]', '[1]');

    expect(outcome).toBe('saved');
  });

  it('resolves "canceled" when the user cancels', async () => {
    const { documentPicker, pickerModule } = loadNativeServices(platform);
    pickerModule[dialogMethodName].mockRejectedValue(CANCELLATION);

    expect(await documentPicker.saveFile(file)).toBe('canceled');
  });

  it('rejects when the library resolves a write error', async () => {
    const { documentPicker, pickerModule } = loadNativeServices(platform);
    pickerModule.writeDocuments.mockResolvedValue([{ error: 'No output stream found for destination file' }]);

    await expect(documentPicker.saveFile(file)).rejects.toThrow('No output stream found');
  });
});

describe('saveFile over an existing document on Android', () => {
  it('removes the end of a longer document', async () => {
    const { documentText } = await saveText('android', '[1]', '[1]2,3]');

    expect(documentText).toBe('[1]');
  });

  it('does not write a document of the right length again', async () => {
    const { fsModule } = await saveText('android', '[1]', '[1]');

    expect(fsModule.copyFile).not.toHaveBeenCalled();
  });
});
