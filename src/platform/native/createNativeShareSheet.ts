import { Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import type { FileSystem, LocalFile, ShareSheet } from '../services';
import { convertPathToFileUri } from './fileUri';

/** In UTF-16 code units. Android fails to deliver an intent whose text is near 128 KB. */
const MAX_ANDROID_TEXT_LENGTH = 50_000;

async function openShareSheet(content: ShareOptions, subject: string): Promise<void> {
  // `title` replaces the library's untranslated heading of the Android chooser.
  await Share.open({ ...content, subject, title: subject, failOnCancel: false });
}

function shareFile({ path, mimeType }: Omit<LocalFile, 'name'>, subject: string): Promise<void> {
  return openShareSheet({ url: convertPathToFileUri(path), type: mimeType }, subject);
}

export function createNativeShareSheet(fileSystem: FileSystem): ShareSheet {
  async function shareTextAsFile(text: string, subject: string): Promise<void> {
    // The receiving app may read the file after the sheet closes, so it remains until `clearCache`.
    const path = await fileSystem.createCacheFile('snippet.txt');
    await fileSystem.appendText(path, text);
    await shareFile({ path, mimeType: 'text/plain' }, subject);
  }

  return {
    shareFile,
    shareText: (text, subject) =>
      Platform.OS === 'android' && text.length > MAX_ANDROID_TEXT_LENGTH
        ? shareTextAsFile(text, subject)
        : openShareSheet({ message: text }, subject),
  };
}
