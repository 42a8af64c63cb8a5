import type { Database } from '../data/database';

export interface Clipboard {
  writeText(text: string): Promise<void>;
  /** iOS asks for consent on each read, so only the Paste button calls this. */
  readText(): Promise<string>;
}

export interface LocalFile {
  /** A path from `FileSystem.createCacheFile`. */
  path: string;
  name: string;
  mimeType: string;
}

/** Both methods also resolve when the user dismisses the sheet: Android cannot report the difference. */
export interface ShareSheet {
  shareText(text: string, subject: string): Promise<void>;
  shareFile(file: LocalFile, subject: string): Promise<void>;
}

/** Temporary files in the app's cache directory. */
export interface FileSystem {
  /** Creates an empty file named `fileName` in a new directory, and resolves its path. */
  createCacheFile(fileName: string): Promise<string>;
  /** Appends `text` as UTF-8. */
  appendText(path: string, text: string): Promise<void>;
  getByteCount(path: string): Promise<number>;
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes a file from `createCacheFile` or `DocumentPicker.copyToCache`. */
  deleteCacheFile(path: string): Promise<void>;
  /** Deletes every such file. */
  clearCache(): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  /** Null when the document provider does not report it. */
  byteCount: number | null;
}

export interface DocumentPicker {
  /** Resolves an empty array when the user cancels. */
  pickDocuments(options: { allowMultiple: boolean }): Promise<PickedDocument[]>;
  /** Resolves the path of a copy that `FileSystem` can read. It works once per document: iOS moves the file. */
  copyToCache(pickedDocument: PickedDocument): Promise<string>;
  /** Opens the system save dialog. Resolves 'saved' only after the file is written, and rejects when that fails. */
  saveFile(file: LocalFile): Promise<'saved' | 'canceled'>;
}

/** Android's Back button or gesture. */
export interface BackButton {
  /** The newest listener alone receives a press, ahead of navigation. Returns the function that removes it. */
  addListener(listener: () => void): () => void;
}

/** Everything that the app needs from the device. */
export interface PlatformServices {
  openDatabase(): Promise<Database>;
  /** A BCP 47 tag such as `zh-Hans-CN`. */
  getDeviceLocale(): string;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  fileSystem: FileSystem;
  documentPicker: DocumentPicker;
  backButton: BackButton;
}
