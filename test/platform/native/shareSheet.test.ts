import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { loadNativeServices } from '../nativeModules/loadNativeServices';

describe('shareText', () => {
  it('sends the text unchanged, with the subject', async () => {
    const { shareSheet, shareModule } = loadNativeServices();

    await shareSheet.shareText('build:\n\tmake all  \n', 'Build');

    expect(shareModule.open.mock.lastCall[0]).toMatchObject({ message: 'build:\n\tmake all  \n', subject: 'Build' });
  });

  it.each([
    ['android', 50_000],
    ['ios', 200_000],
  ] as const)('sends a message on %s for %d characters', async (platform, length) => {
    const { shareSheet, shareModule } = loadNativeServices(platform);

    await shareSheet.shareText('x'.repeat(length), 'Long');

    expect(shareModule.open.mock.lastCall[0].message).toHaveLength(length);
  });

  it('sends a text file on Android for more than 50,000 characters', async () => {
    const { shareSheet, shareModule } = loadNativeServices('android');

    await shareSheet.shareText('配'.repeat(50_001), 'src/long');

    const { url, ...options } = shareModule.open.mock.lastCall[0];
    expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('配'.repeat(50_001));
    expect(options).toEqual({ type: 'text/plain', subject: 'src/long', title: 'src/long', failOnCancel: false });
  });

  it('resolves when the user dismisses the sheet', async () => {
    const { shareSheet, shareModule } = loadNativeServices();
    shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    await expect(shareSheet.shareText('ls', 'List')).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    const { shareSheet, shareModule } = loadNativeServices('android');
    shareModule.open.mockRejectedValue(new Error('not_available'));

    await expect(shareSheet.shareText('ls', 'List')).rejects.toThrow('not_available');
  });
});

describe('shareFile', () => {
  it.each([
    ['android', { url: 'file:///caches/1/a%20b.json', type: 'application/json', subject: 'Export' }],
    ['ios', { urls: ['file:///caches/1/a%20b.json'], subject: 'Export' }],
  ] as const)('sends an encoded file URI on %s', async (platform, expectedOptions) => {
    const { shareSheet, shareModule } = loadNativeServices(platform);

    await shareSheet.shareFile(
      { path: '/caches/1/a b.json', name: 'a b.json', mimeType: 'application/json' },
      'Export',
    );

    expect(shareModule.open.mock.lastCall[0]).toMatchObject(expectedOptions);
  });
});
