import type { Database } from '../../src/data/database';
import type { PlatformServices } from '../../src/platform/services';
import { createBrowserDocumentPicker } from './createBrowserDocumentPicker';
import { createMemoryBackButton } from './createMemoryBackButton';
import { createMemoryFileSystem } from './createMemoryFileSystem';
import { downloadFile } from './downloadFile';

/** Stand-ins for the preview: a download replaces the share sheet and the save dialog, and Escape is Android's Back. */
export function createBrowserServices(database: Database): PlatformServices {
  const fileSystem = createMemoryFileSystem();
  const backButton = createMemoryBackButton();

  // React Native Web's TextInput stops the propagation of key events, so this listens in the capture phase.
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Escape') {
        backButton.dispatchPress();
      }
    },
    { capture: true },
  );

  return {
    openDatabase: async () => database,
    getDeviceLocale: () => navigator.language,
    clipboard: {
      writeText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    shareSheet: {
      shareText: async (text, subject) => downloadFile(text, `${subject}.txt`, 'text/plain'),
      shareFile: async ({ path, name, mimeType }) => downloadFile(fileSystem.getFileBytes(path), name, mimeType),
    },
    fileSystem,
    documentPicker: createBrowserDocumentPicker(fileSystem),
    backButton,
  };
}
