import type { PlatformServices } from '../services';
import { createNativeBackButton } from './createNativeBackButton';
import { createNativeClipboard } from './createNativeClipboard';
import { createNativeDocumentPicker } from './createNativeDocumentPicker';
import { createNativeFileSystem } from './createNativeFileSystem';
import { createNativeShareSheet } from './createNativeShareSheet';
import { openNativeDatabase } from './openNativeDatabase';

export function createNativeServices(): PlatformServices {
  const fileSystem = createNativeFileSystem();

  return {
    openDatabase: openNativeDatabase,
    // iOS reports only a language that Info.plist lists under CFBundleLocalizations.
    getDeviceLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    clipboard: createNativeClipboard(),
    shareSheet: createNativeShareSheet(fileSystem),
    fileSystem,
    documentPicker: createNativeDocumentPicker(fileSystem),
    backButton: createNativeBackButton(),
  };
}
