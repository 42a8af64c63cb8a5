export function createFakeClipboard() {
  const clipboard = {
    /** The clipboard's content. A test may assign it. */
    text: '',
    writeText: jest.fn(async (text: string): Promise<void> => {
      clipboard.text = text;
    }),
    readText: jest.fn(async (): Promise<string> => clipboard.text),
  };
  return clipboard;
}
