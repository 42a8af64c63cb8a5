import { v7 as createId } from 'uuid';
import { getDefaultCollectionColor } from '../../domain/getDefaultCollectionColor';
import type { CollectionRecord, NameRecord } from '../../domain/libraryRecords';
import { getNameKey } from '../../domain/nameKey';
import { foldText } from '../../domain/searchText';
import { normalizeTag, normalizeTags, validateName, validateTag } from '../../domain/validation';
import { assertValid } from '../../domain/validationProblem';
import type { SqlValue, StatementExecutor } from '../database';
import { executeForRows } from '../statements';

/** Ids by `normalizeTag(name)` for tags, and by `getNameKey(name)` for categories and collections. */
type IdsByName = Map<string, string>;

/** Pairs each distinct key with the first record that has it. */
function listDistinctRecords<Item extends NameRecord>(
  records: Item[],
  getKey: (name: string) => string,
): [string, Item][] {
  const recordsByKey = new Map<string, Item>();
  for (const record of records) {
    const key = getKey(record.name);
    recordsByKey.set(key, recordsByKey.get(key) ?? record);
  }
  return [...recordsByKey];
}

/** Inserts the rows whose first column, which is unique, has a new value. Resolves the id for every row. */
async function upsertRows(
  transaction: StatementExecutor,
  table: string,
  columns: string[],
  rows: SqlValue[][],
): Promise<IdsByName> {
  const storedRows = await executeForRows<{ key: string; id: string }>(
    transaction,
    // DO NOTHING would leave the existing rows out of RETURNING.
    valuesClause => `INSERT INTO ${table} (id, ${columns.join(', ')}) ${valuesClause}
      ON CONFLICT (${columns[0]}) DO UPDATE SET created_at = created_at RETURNING ${columns[0]} AS key, id`,
    rows.map(row => [createId(), ...row]),
  );
  return new Map(storedRows.map(({ key, id }) => [key, id]));
}

export function upsertTags(transaction: StatementExecutor, records: NameRecord[]): Promise<IdsByName> {
  const rows = listDistinctRecords(records, normalizeTag).map(([name, { createdAt }]) => {
    assertValid(validateTag(name));
    return [name, foldText(name), createdAt ?? Date.now()];
  });
  return upsertRows(transaction, 'tag', ['name', 'folded_name', 'created_at'], rows);
}

/** The ids of the distinct `tagNames`, in order. */
export function getTagIds(tagNames: string[], tagIdsByName: IdsByName): string[] {
  return normalizeTags(tagNames).map(name => getRequiredId(tagIdsByName, name));
}

export function upsertCategories(transaction: StatementExecutor, records: NameRecord[]): Promise<IdsByName> {
  const rows = listDistinctRecords(records, getNameKey).map(([nameKey, { name, createdAt }]) => {
    assertValid(validateName(name));
    return [nameKey, name.trim(), createdAt ?? Date.now()];
  });
  return upsertRows(transaction, 'category', ['name_key', 'name', 'created_at'], rows);
}

/** An existing collection keeps its color and its times. */
export function upsertCollections(
  transaction: StatementExecutor,
  records: Omit<CollectionRecord, 'memberships'>[],
): Promise<IdsByName> {
  const rows = listDistinctRecords(records, getNameKey).map(([nameKey, record], index) => {
    assertValid(validateName(record.name));
    const color = record.color ?? getDefaultCollectionColor(index);
    const createdAt = record.createdAt ?? Date.now();
    return [nameKey, record.name.trim(), color, createdAt, record.updatedAt ?? createdAt];
  });
  return upsertRows(transaction, 'collection', ['name_key', 'name', 'color', 'created_at', 'updated_at'], rows);
}

/** The id of the category or collection `name`. */
export function getIdByName(name: string, idsByName: IdsByName): string {
  return getRequiredId(idsByName, getNameKey(name));
}

function getRequiredId(idsByName: IdsByName, key: string): string {
  const id = idsByName.get(key);
  if (id === undefined) {
    throw new RangeError(`idsByName has no entry for key ${JSON.stringify(key)}`);
  }
  return id;
}
