import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import type { PlatformServices } from '../../../src/platform/services';
import { createFakeFsModule } from './createFakeFsModule';
import { createFakeSqliteModule } from './createFakeSqliteModule';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'snipwell-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Loads the adapters and each library's real JavaScript layer into a new module registry, over fake native modules. */
export function loadNativeServices(platform: 'android' | 'ios' = 'ios') {
  const cachesDirectory = mkdtempSync(join(temporaryDirectory, 'caches-'));
  const documentDirectory = mkdtempSync(join(temporaryDirectory, 'documents-'));
  const sqliteModule = createFakeSqliteModule();
  const fsModule = createFakeFsModule(cachesDirectory, documentDirectory);
  const clipboardModule = {
    getString: jest.fn(),
    setString: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const pickerModule = {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  };
  const shareModule = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn().mockResolvedValue({ success: true }),
  };

  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Platform.select = (valuesByPlatform: Record<string, unknown>) => valuesByPlatform[platform];
  Object.assign(NativeModules, {
    ReactNativeFs: fsModule,
    RNCClipboard: clipboardModule,
    RNDocumentPicker: pickerModule,
    RNShare: shareModule,
  });
  Object.assign(global, { NitroModulesProxy: { version: nitroVersion, createHybridObject: () => sqliteModule } });

  const { createNativeServices } = require('../../../src/platform/native/createNativeServices');
  const services: PlatformServices = createNativeServices();
  return {
    ...services,
    cachesDirectory,
    documentDirectory,
    clipboardModule,
    fsModule,
    pickerModule,
    shareModule,
    sqliteModule,
  };
}
