/** The other apps whose files can be imported, and `files` for plain source files. */
export const EXTERNAL_SOURCES = [
  'vscode',
  'masscode',
  'snippetslab',
  'bytestash',
  'raycast',
  'pet',
  'gist',
  'files',
] as const;

export type ExternalSource = (typeof EXTERNAL_SOURCES)[number];

/** `snipwell` is the app's own export or backup file. */
export type ImportSource = 'snipwell' | ExternalSource;

export interface TextFile {
  name: string;
  text: string;
}
