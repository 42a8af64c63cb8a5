import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { NitroSQLite, type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';
import type { Database, SqlValue, StatementExecutor } from '../../data/database';
import { createQueuedDatabase } from '../createQueuedDatabase';

/** `location` is a directory under `DocumentDirectoryPath`. */
const CONNECTION_OPTIONS = { name: 'snipwell.sqlite', location: 'database' };

let database: Database | undefined;

function openConnection(): NitroSQLiteConnection {
  try {
    return open(CONNECTION_OPTIONS);
  } catch (error) {
    // The native connection outlives a reload of the JavaScript runtime.
    if (error instanceof Error && error.message.includes('already open')) {
      NitroSQLite.native.close(CONNECTION_OPTIONS.name);
      return open(CONNECTION_OPTIONS);
    }
    throw error;
  }
}

// `connection.transaction` is not used: it commits on the JavaScript thread, leaves the transaction open after a
// failed COMMIT, and replaces the operation's error with one that lacks its class and fields.
function createExecutor(connection: NitroSQLiteConnection): StatementExecutor {
  return {
    async executeStatement<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.executeAsync(sql, parameters);
      return rows._array as Row[];
    },
  };
}

/** Resolves the same database on every call after the first successful one. */
export async function openNativeDatabase(): Promise<Database> {
  // The attribute on the directory keeps the database and its journal files out of iCloud backups.
  await mkdir(`${DocumentDirectoryPath}/${CONNECTION_OPTIONS.location}`, { NSURLIsExcludedFromBackupKey: true });
  database ??= createQueuedDatabase(createExecutor(openConnection()));
  return database;
}
