import { z } from 'zod';
import { countSchema, createListSchema, timestampSchema } from '../fieldSchemas';
import { createShapeError, FileRefusedError } from '../fileProblem';
import { isObject } from '../parseFields';
import { parseJson } from '../parseJson';
import type { EntryReader, ItemResult } from '../readItem';
import { FILE_KINDS, type FileKind, FORMAT_NAME, SCHEMA_VERSION } from './exportFormat';
import { readCategoryEntry, readCollectionEntry, readSnippetEntry, readTagEntry } from './readEntries';

interface ExportFile {
  kind: FileKind;
  exportedAt: number | null;
  /** Not validated: only a restore reads it, with `readSettings`. */
  settings: unknown;
  entryReaders: EntryReader[];
}

const envelopeSchema = z.object({
  schemaVersion: countSchema.nullish(),
  kind: z.enum(FILE_KINDS).catch('export'),
  exportedAt: timestampSchema.nullable().catch(null),
  snippets: z.array(z.unknown()),
  collections: createListSchema(z.unknown()),
  tags: createListSchema(z.unknown()),
  categories: createListSchema(z.unknown()),
});

function deferEntries(entries: unknown[], readEntry: (entry: unknown, index: number) => ItemResult): EntryReader[] {
  return entries.map((entry, index) => () => [readEntry(entry, index)]);
}

/** Throws `FileRefusedError` unless `text` is an export or backup of a supported version. */
export function parseExportFile(text: string): ExportFile {
  const root = parseJson(text);
  if (!isObject(root) || root.format !== FORMAT_NAME) {
    throw createShapeError('snipwell');
  }
  // A newer version may have any shape, so this check precedes the others.
  if (countSchema.catch(SCHEMA_VERSION).parse(root.schemaVersion) > SCHEMA_VERSION) {
    throw new FileRefusedError({ code: 'newerVersion', params: {} });
  }
  const { data: envelope, error } = envelopeSchema.safeParse(root);
  if (error) {
    throw new FileRefusedError({ code: 'invalidSection', params: { field: String(error.issues[0].path[0]) } });
  }
  return {
    kind: envelope.kind,
    exportedAt: envelope.exportedAt,
    settings: root.settings,
    entryReaders: [
      ...deferEntries(envelope.snippets, readSnippetEntry),
      ...deferEntries(envelope.collections, readCollectionEntry),
      ...deferEntries(envelope.tags, readTagEntry),
      ...deferEntries(envelope.categories, readCategoryEntry),
    ],
  };
}
