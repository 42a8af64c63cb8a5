import type { z } from 'zod';
import type { RepairListener } from './importNotice';
import { ItemFailedError } from './readItem';

export type Fields = Record<string, unknown>;

export function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function requireObject(value: unknown): Fields {
  if (!isObject(value)) {
    throw new ItemFailedError({ code: 'notAnObject', params: {} });
  }
  return value;
}

/** Returns the string or number at `value[key]` as text, else an empty string. */
export function getText(value: unknown, key: string): string {
  const field = isObject(value) ? value[key] : null;
  return typeof field === 'string' || typeof field === 'number' ? String(field) : '';
}

/** Fails the item unless `fields[key]` is a string. */
export function requireText(fields: Fields, key: string): string {
  const text = fields[key];
  if (typeof text !== 'string') {
    throw new ItemFailedError({ code: 'invalidField', params: { field: key } });
  }
  return text;
}

/** Returns the array at `value[key]`, else an empty array. */
export function getList(value: unknown, key: string): unknown[] {
  const field = isObject(value) ? value[key] : null;
  return Array.isArray(field) ? field : [];
}

/** Fails the item unless `fields[key]` is an array. Returns its objects. */
export function requireObjectList(fields: Fields, key: string): Fields[] {
  const list = fields[key];
  if (!Array.isArray(list)) {
    throw new ItemFailedError({ code: 'invalidField', params: { field: key } });
  }
  return list.filter(isObject);
}

/** Returns the valid `items` of the list named `field`, and reports when it has others. */
export function parseValidItems<Item>(
  itemSchema: z.ZodType<Item>,
  items: unknown[],
  field: string,
  onRepair: RepairListener,
): Item[] {
  const validItems = items.flatMap(item => itemSchema.safeParse(item).data ?? []);
  if (validItems.length < items.length) {
    onRepair({ code: 'listItemsIgnored', params: { field, count: items.length - validItems.length } });
  }
  return validItems;
}

/** Parses with a `schema` whose keys are all optional. Each invalid field is reported and treated as missing. */
export function parseOptionalFields<Output>(
  schema: z.ZodType<Output>,
  fields: Fields,
  onRepair: RepairListener,
): Output {
  const result = schema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const invalidKeys = new Set(result.error.issues.map(issue => String(issue.path[0])));
  invalidKeys.forEach(field => onRepair({ code: 'fieldIgnored', params: { field } }));
  return schema.parse(Object.fromEntries(Object.entries(fields).filter(([key]) => !invalidKeys.has(key))));
}
