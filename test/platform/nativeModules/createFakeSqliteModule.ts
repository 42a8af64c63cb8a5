import type { SqlValue } from '../../../src/data/database';
import { createFakeDatabase } from '../../fakes/createFakeDatabase';

/** The native half of nitro-sqlite, over an in-memory SQLite connection. */
export function createFakeSqliteModule() {
  const connection = createFakeDatabase();
  const openNames = new Set<string>();

  return {
    connection,
    open: jest.fn((name: string) => {
      if (openNames.has(name)) {
        throw new Error(`Database ${name} is already open. There is already a connection to the database.`);
      }
      openNames.add(name);
    }),
    close: (name: string) => openNames.delete(name),
    async executeAsync(name: string, sql: string, parameters?: SqlValue[]) {
      if (!openNames.has(name)) {
        throw new Error(`${name} is not open`);
      }
      try {
        return { results: await connection.executeStatement(sql, parameters) };
      } catch (error) {
        // nitro-sqlite checks `instanceof Error`, which is false for an error from outside Jest's sandbox.
        throw new Error(String(error));
      }
    },
  };
}
