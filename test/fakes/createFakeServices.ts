import type { Database } from '../../src/data/database';
import type { PlatformServices } from '../../src/platform/services';
import { createFakeBackButton } from './createFakeBackButton';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeDatabase } from './createFakeDatabase';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeShareSheet } from './createFakeShareSheet';

/** Every service method is a `jest.fn`: it records its calls, and `mockRejectedValueOnce` makes it fail. */
export function createFakeServices() {
  const database = createFakeDatabase();
  const fileSystem = createFakeFileSystem();

  const services = {
    openDatabase: jest.fn(async (): Promise<Database> => database),
    getDeviceLocale: jest.fn((): string => 'en-US'),
    clipboard: createFakeClipboard(),
    shareSheet: createFakeShareSheet(fileSystem),
    fileSystem,
    documentPicker: createFakeDocumentPicker(fileSystem),
    backButton: createFakeBackButton(),
  } satisfies PlatformServices;

  return { ...services, database };
}
