import { loadNativeServices } from '../nativeModules/loadNativeServices';

it('writes the text unchanged', async () => {
  const { clipboard, clipboardModule } = loadNativeServices();

  await clipboard.writeText('build:\r\n\tmake all  \n');

  expect(clipboardModule.setString).toHaveBeenCalledWith('build:\r\n\tmake all  \n');
});

it('rejects when the native write throws', async () => {
  const { clipboard, clipboardModule } = loadNativeServices();
  clipboardModule.setString.mockImplementation(() => {
    throw new Error('The pasteboard is unavailable');
  });

  await expect(clipboard.writeText('ls')).rejects.toThrow('The pasteboard is unavailable');
});

it.each([
  ['android', 'return null;\n'],
  ['ios', 'null'],
] as const)('reads the text unchanged on %s', async (platform, text) => {
  const { clipboard, clipboardModule } = loadNativeServices(platform);
  clipboardModule.getString.mockResolvedValue(text);

  expect(await clipboard.readText()).toBe(text);
});

it('reads an empty string on Android when the clip has no text', async () => {
  const { clipboard, clipboardModule } = loadNativeServices('android');
  clipboardModule.getString.mockResolvedValue('null');

  expect(await clipboard.readText()).toBe('');
});
