export const FORMAT_NAME = 'snippet-library';
export const SCHEMA_VERSION = 1;
export const FILE_KINDS = ['export', 'backup'] as const;

export type FileKind = (typeof FILE_KINDS)[number];
