import type { Database as Connection, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { executeWasmStatement } from '../../dev/database/executeWasmStatement';
import type { Database } from '../../src/data/database';
import { createQueuedDatabase } from '../../src/platform/createQueuedDatabase';

/** Defined by test/environment.js. */
declare function openSqliteConnection(): { sqlite: Sqlite3Static; connection: Connection };

export interface FakeDatabase extends Database {
  /** The SQL of every statement so far, including BEGIN, COMMIT and ROLLBACK. */
  statements: string[];
  /** Fails one statement. An `offset` of 0 is the next one. */
  failAtStatement(offset: number): void;
  /** Fails every statement whose SQL matches `pattern`, until `clearFailure` is called. */
  failOnSql(pattern: RegExp): void;
  clearFailure(): void;
  /** The database file, including its free pages. */
  exportBytes(): Uint8Array;
}

export function createFakeDatabase(): FakeDatabase {
  const { sqlite, connection } = openSqliteConnection();
  const statements: string[] = [];
  let shouldFail: ((sql: string, index: number) => boolean) | null = null;

  const database = createQueuedDatabase({
    executeStatement: async (sql, parameters) => {
      statements.push(sql);
      if (sql !== 'ROLLBACK' && shouldFail?.(sql, statements.length - 1)) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      return executeWasmStatement(sqlite, connection, sql, parameters);
    },
  });

  return {
    ...database,
    statements,
    failAtStatement: offset => {
      const failingIndex = statements.length + offset;
      shouldFail = (_sql, index) => index === failingIndex;
    },
    failOnSql: pattern => {
      shouldFail = sql => sql.search(pattern) >= 0;
    },
    clearFailure: () => {
      shouldFail = null;
    },
    exportBytes: () => sqlite.capi.sqlite3_js_db_export(connection),
  };
}
