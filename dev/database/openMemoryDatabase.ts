import type { Database } from '../../src/data/database';
import { createQueuedDatabase } from '../../src/platform/createQueuedDatabase';
import { executeWasmStatement } from './executeWasmStatement';

/** Opens an empty in-memory database for a Node script. Jest uses `createFakeDatabase`. */
export async function openMemoryDatabase(): Promise<Database> {
  // The package is ESM-only, and scripts run as CommonJS.
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const sqlite = await initializeSqlite();
  const connection = new sqlite.oo1.DB(':memory:');
  return createQueuedDatabase({
    executeStatement: async (sql, parameters) => executeWasmStatement(sqlite, connection, sql, parameters),
  });
}
