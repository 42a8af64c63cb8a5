import type { SqlValue, StatementExecutor } from './database';
import { SnippetNotFoundError } from './errors';

/** SQLite accepts 32,766. Each one is converted on the JavaScript thread, so a lower limit keeps frames short. */
const MAX_PARAMETER_COUNT = 8_000;
const MAX_STATEMENT_TEXT_LENGTH = 1_000_000;
const ID_BATCH_LIMITS: BatchLimits = { maxCount: 10_000, maxLength: MAX_STATEMENT_TEXT_LENGTH };

/** SQL for the ids that `executeForIds` binds. */
export const BOUND_IDS = '(SELECT value FROM json_each(?1))';
/** SQL for the `row_id` of each snippet in `BOUND_IDS`. */
export const BOUND_ROW_IDS = `(SELECT row_id FROM snippet WHERE id IN ${BOUND_IDS})`;
/** SQL that joins `BOUND_IDS` to `snippet`. `ORDER BY bound_id.key` keeps their order. */
export const BOUND_SNIPPETS = 'json_each(?1) AS bound_id CROSS JOIN snippet ON snippet.id = bound_id.value';

export interface BatchLimits {
  maxCount: number;
  maxLength: number;
}

/** An item that alone exceeds `maxLength` forms its own batch. */
export function splitIntoBatches<Item>(
  items: Item[],
  { maxCount, maxLength }: BatchLimits,
  getLength: (item: Item) => number,
): Item[][] {
  const batches: Item[][] = [];
  let batchLength = 0;
  for (const item of items) {
    const batch = batches[batches.length - 1];
    const itemLength = getLength(item);
    if (batch && batch.length < maxCount && batchLength + itemLength <= maxLength) {
      batch.push(item);
      batchLength += itemLength;
    } else {
      batches.push([item]);
      batchLength = itemLength;
    }
  }
  return batches;
}

/** Runs `sql` for each batch of the distinct `ids` and concatenates the rows. `?1` is the batch; `?2` and up are `parameters`. */
export async function executeForIds<Row = never>(
  transaction: StatementExecutor,
  sql: string,
  ids: string[],
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const rowBatches: Row[][] = [];
  for (const batch of splitIntoBatches([...new Set(ids)], ID_BATCH_LIMITS, id => id.length)) {
    rowBatches.push(await transaction.executeStatement<Row>(sql, [JSON.stringify(batch), ...parameters]));
  }
  return rowBatches.flat();
}

/** Resolves the first row of `sql`, or rejects with `SnippetNotFoundError`. `?1` is `snippetId`. */
export async function executeForSnippet<Row>(
  executor: StatementExecutor,
  sql: string,
  snippetId: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await executor.executeStatement<Row>(sql, [snippetId, ...parameters]);
  if (!row) {
    throw new SnippetNotFoundError(snippetId);
  }
  return row;
}

function getTextLength(row: SqlValue[]): number {
  return row.reduce<number>((length, value) => length + (typeof value === 'string' ? value.length : 0), 0);
}

/** Runs `buildSql(valuesClause)` for each batch of `rows` and concatenates the results. */
export async function executeForRows<Row = never>(
  transaction: StatementExecutor,
  buildSql: (valuesClause: string) => string,
  rows: SqlValue[][],
): Promise<Row[]> {
  if (rows.length === 0) {
    return [];
  }
  const rowPlaceholders = `(${rows[0].map(() => '?').join(', ')})`;
  const limits = { maxCount: Math.floor(MAX_PARAMETER_COUNT / rows[0].length), maxLength: MAX_STATEMENT_TEXT_LENGTH };
  const rowBatches: Row[][] = [];
  for (const batch of splitIntoBatches(rows, limits, getTextLength)) {
    const sql = buildSql(`VALUES ${batch.map(() => rowPlaceholders).join(', ')}`);
    rowBatches.push(await transaction.executeStatement<Row>(sql, batch.flat()));
  }
  return rowBatches.flat();
}
