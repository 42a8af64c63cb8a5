import type { LocalFile } from '../../src/platform/services';
import type { FakeFileSystem } from './createFakeFileSystem';

export function createFakeShareSheet(fileSystem: FakeFileSystem) {
  const sharedTexts: { text: string; subject: string }[] = [];
  const sharedFiles: { name: string; mimeType: string; text: string; subject: string }[] = [];

  return {
    sharedTexts,
    sharedFiles,
    shareText: jest.fn(async (text: string, subject: string) => {
      sharedTexts.push({ text, subject });
    }),
    shareFile: jest.fn(async ({ path, name, mimeType }: LocalFile, subject: string) => {
      sharedFiles.push({ name, mimeType, text: fileSystem.getFileText(path), subject });
    }),
  };
}
