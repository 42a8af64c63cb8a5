import { z } from 'zod';
import type { NameRecord } from '../../domain/libraryRecords';
import { validateDescription, validateTitle } from '../../domain/validation';
import { createListSchema, textSchema, timestampSchema } from '../fieldSchemas';
import type { RepairListener } from '../importNotice';
import { type Fields, getText, isObject, parseOptionalFields, requireObject } from '../parseFields';
import { assertValidItem, ItemFailedError, type ItemResult, readItem } from '../readItem';
import { readSnippetRecord } from '../readSnippetRecord';
import { repairName, repairTag } from '../repairMetadata';

const optionalTimestampSchema = timestampSchema.nullable().default(null);

const creationSchema = z.object({ createdAt: optionalTimestampSchema });

const collectionSchema = z.object({
  color: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i)
    .toLowerCase()
    .nullable()
    .default(null),
  updatedAt: optionalTimestampSchema,
  snippetIds: createListSchema(textSchema.catch('')),
  addedAt: createListSchema(timestampSchema.nullable()),
});

function readNameRecord(fields: Fields, onRepair: RepairListener): NameRecord {
  const name = getText(fields, 'name');
  if (name.trim() === '') {
    throw new ItemFailedError({ code: 'invalidField', params: { field: 'name' } });
  }
  return { name, ...parseOptionalFields(creationSchema, fields, onRepair) };
}

/** A tag or category may be given as its bare name. */
function toNameFields(entry: unknown): Fields {
  return isObject(entry) ? entry : { name: entry };
}

export function readSnippetEntry(entry: unknown, index: number): ItemResult {
  const title = getText(entry, 'title');
  return readItem({ kind: 'snippet', name: title, index }, onRepair => {
    const fields = requireObject(entry);
    // These limits are part of this format. Only another app's text, which never had them, is shortened to fit.
    assertValidItem(validateTitle(title) ?? validateDescription(getText(fields, 'description')));
    return { snippets: [readSnippetRecord(fields, onRepair)] };
  });
}

export function readCollectionEntry(entry: unknown, index: number): ItemResult {
  return readItem({ kind: 'collection', name: getText(entry, 'name'), index }, onRepair => {
    const fields = requireObject(entry);
    const { name, createdAt } = readNameRecord(fields, onRepair);
    const { color, updatedAt, snippetIds, addedAt } = parseOptionalFields(collectionSchema, fields, onRepair);
    const memberships = snippetIds.map((snippetId, memberIndex) => ({
      snippetId,
      addedAt: addedAt[memberIndex] ?? null,
    }));
    return { collections: [{ name: repairName(name, onRepair), color, createdAt, updatedAt, memberships }] };
  });
}

export function readTagEntry(entry: unknown, index: number): ItemResult {
  const fields = toNameFields(entry);
  return readItem({ kind: 'tag', name: getText(fields, 'name'), index }, onRepair => {
    const record = readNameRecord(fields, onRepair);
    const name = repairTag(record.name, onRepair);
    return { tags: name === null ? [] : [{ ...record, name }] };
  });
}

export function readCategoryEntry(entry: unknown, index: number): ItemResult {
  const fields = toNameFields(entry);
  return readItem({ kind: 'category', name: getText(fields, 'name'), index }, onRepair => {
    const record = readNameRecord(fields, onRepair);
    return { categories: [{ ...record, name: repairName(record.name, onRepair) }] };
  });
}
