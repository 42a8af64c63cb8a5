import type { Database } from '../src/data/database';

// The frame and the app's iframe share one sessionStorage.
export const DATABASE_MODE_KEY = 'databaseMode';
const SLOW_MODE_DELAY_MS = 2_000;

export function setDatabaseMode(mode: string): void {
  sessionStorage.setItem(DATABASE_MODE_KEY, mode);
}

async function runInCurrentMode<Result>(operation: () => Promise<Result>): Promise<Result> {
  const mode = sessionStorage.getItem(DATABASE_MODE_KEY);
  if (mode === 'failing') {
    throw new Error(`${DATABASE_MODE_KEY} is "failing"`);
  }
  if (mode === 'slow') {
    await new Promise(resolve => window.setTimeout(resolve, SLOW_MODE_DELAY_MS));
  }
  return operation();
}

/** Lets the preview's Database control delay or fail every call, to show the loading and error states. */
export function applyDatabaseMode(database: Database): Database {
  return {
    executeStatement: (sql, parameters) => runInCurrentMode(() => database.executeStatement(sql, parameters)),
    runTransaction: operation => runInCurrentMode(() => database.runTransaction(operation)),
  };
}
