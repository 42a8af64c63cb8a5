import type { StatementExecutor } from '../database';
import { NewerDatabaseError } from '../errors';
import { INITIAL_SCHEMA } from './initialSchema';

/** SQL statements, one per string. */
type Migration = string[];

/** `PRAGMA user_version` holds the number of applied migrations. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [INITIAL_SCHEMA];

export async function migrateDatabase(transaction: StatementExecutor, migrations: Migration[]): Promise<void> {
  const [{ user_version: storedVersion }] = await transaction.executeStatement<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  if (storedVersion < migrations.length) {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.executeStatement(statement);
    }
    await transaction.executeStatement(`PRAGMA user_version = ${migrations.length}`);
  }
}
