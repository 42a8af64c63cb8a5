import { z } from 'zod';
import type { SnippetRecord } from '../domain/libraryRecords';
import { MAX_VERSION_COUNT, validateCode, validateName, validateTitle } from '../domain/validation';
import { findLanguageKey, PLAIN_TEXT_KEY } from '../syntax';
import { deriveId } from './deriveId';
import { countSchema, flagSchema, textSchema, timestampSchema } from './fieldSchemas';
import type { RepairListener } from './importNotice';
import { type Fields, getText, parseOptionalFields, parseValidItems, requireText } from './parseFields';
import { assertValidItem } from './readItem';
import { repairName, repairTags, repairTitleAndDescription } from './repairMetadata';

const MAX_ID_LENGTH = 200;

const versionSchema = z.object({
  code: z.string().refine(code => validateCode(code) === null),
  savedAt: timestampSchema,
});

const metadataSchema = z.object({
  id: textSchema.refine(id => id.length <= MAX_ID_LENGTH && !id.includes('\0')).nullish(),
  description: textSchema.nullish(),
  language: z
    .string()
    .refine(language => language.trim() === '' || validateName(language) === null)
    .nullish(),
  category: textSchema.nullish(),
  tags: z.union([z.array(z.unknown()), z.string().transform(tags => tags.split(','))]).nullish(),
  isFavorite: flagSchema.nullish(),
  isPinned: flagSchema.nullish(),
  pinnedAt: timestampSchema.nullish(),
  copyCount: countSchema.nullish(),
  lastCopiedAt: timestampSchema.nullish(),
  createdAt: timestampSchema.nullish(),
  updatedAt: timestampSchema.nullish(),
  versions: z.array(z.unknown()).nullish(),
});

type Metadata = z.output<typeof metadataSchema>;

function resolveLanguageKey(language: string): string {
  return findLanguageKey(language) ?? (language.trim() || PLAIN_TEXT_KEY);
}

function resolvePinnedAt({ isPinned, pinnedAt, updatedAt, createdAt }: Metadata): number | null {
  if (typeof isPinned !== 'boolean') {
    return pinnedAt ?? null;
  }
  return isPinned ? (pinnedAt ?? updatedAt ?? createdAt ?? 0) : null;
}

function limitVersions(versions: SnippetRecord['versions'], onRepair: RepairListener): SnippetRecord['versions'] {
  if (versions.length > MAX_VERSION_COUNT) {
    onRepair({ code: 'excessVersionsDropped', params: { limit: MAX_VERSION_COUNT } });
  }
  return versions.slice(0, MAX_VERSION_COUNT);
}

/**
 * Validates `fields`, which have the export file's names, whatever their source.
 * A missing title or invalid code throws `ItemFailedError`. Everything else is repaired.
 */
export function readSnippetRecord(fields: Fields, onRepair: RepairListener): SnippetRecord {
  const sourceTitle = getText(fields, 'title').trim();
  const metadata = parseOptionalFields(metadataSchema, fields, onRepair);
  const { title, description } = repairTitleAndDescription(sourceTitle, metadata.description ?? '', onRepair);
  assertValidItem(validateTitle(title));
  const code = requireText(fields, 'code');
  assertValidItem(validateCode(code));
  const tags = parseValidItems(textSchema, metadata.tags ?? [], 'tags', onRepair);
  const versions = parseValidItems(versionSchema, metadata.versions ?? [], 'versions', onRepair);
  return {
    // A title may be a file name, which one system composes and another decomposes.
    id: metadata.id || deriveId(sourceTitle.normalize('NFC'), code),
    title,
    code,
    description,
    language: resolveLanguageKey(metadata.language ?? ''),
    category: repairName(metadata.category ?? '', onRepair) || null,
    tags: repairTags(tags, onRepair),
    isFavorite: metadata.isFavorite ?? false,
    pinnedAt: resolvePinnedAt(metadata),
    copyCount: metadata.copyCount ?? 0,
    lastCopiedAt: metadata.lastCopiedAt ?? null,
    createdAt: metadata.createdAt ?? null,
    updatedAt: metadata.updatedAt ?? null,
    versions: limitVersions(versions, onRepair),
  };
}
