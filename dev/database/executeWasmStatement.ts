import type { Database as Connection, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/data/database';
import { replaceLoneSurrogates } from '../../src/domain/codePoints';

// The library's own decoder drops a leading U+FEFF, which the phone keeps.
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Converts a parameter as the phone does: a whole number to INTEGER, and text to valid UTF-8. */
function toBoundValue(value: SqlValue): SqlValue | bigint {
  if (typeof value === 'string') {
    return replaceLoneSurrogates(value);
  }
  return value !== null && Number.isSafeInteger(value) ? BigInt(value) : value;
}

/** Reads a column as the phone does: every number as a double, and text only up to its first NUL. */
function readColumn({ capi, wasm }: Sqlite3Static, statement: PreparedStatement, index: number): SqlValue {
  switch (wasm.exports.sqlite3_column_type(statement.pointer, index)) {
    case capi.SQLITE_NULL:
      return null;
    case capi.SQLITE_TEXT: {
      const address = wasm.exports.sqlite3_column_text(statement.pointer, index);
      const heap = wasm.heap8u();
      return textDecoder.decode(heap.subarray(address, heap.indexOf(0, address)));
    }
    default:
      return wasm.exports.sqlite3_column_double(statement.pointer, index);
  }
}

/** Runs one statement, and throws for the calls that the phone's binding would mishandle silently. */
export function executeWasmStatement<Row>(
  sqlite: Sqlite3Static,
  connection: Connection,
  sql: string,
  parameters: SqlValue[] = [],
): Row[] {
  const statement = connection.prepare(sql);
  try {
    if (sqlite.capi.sqlite3_sql(statement).trim() !== sql.trim()) {
      throw new Error(`sql must hold exactly one statement, received: ${sql}`);
    }
    if (parameters.length !== statement.parameterCount) {
      throw new RangeError(`Expected ${statement.parameterCount} parameters, received ${parameters.length}: ${sql}`);
    }
    parameters.forEach((value, index) => {
      if (value === undefined) {
        throw new TypeError(`parameters[${index}] is undefined: ${sql}`);
      }
      statement.bind(index + 1, toBoundValue(value));
    });

    const columnNames = statement.columnCount > 0 ? statement.getColumnNames() : [];
    const rows: Row[] = [];
    while (statement.step()) {
      const row: Record<string, SqlValue> = {};
      columnNames.forEach((name, index) => (row[name] = readColumn(sqlite, statement, index)));
      rows.push(row as Row);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}
