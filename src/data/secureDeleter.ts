import type { Database, StatementExecutor } from './database';
import { createTaskQueue } from './taskQueue';

/** About 400 typical snippets. VACUUM rewrites the whole file, so a larger one would keep the user waiting. */
const MAX_IMMEDIATE_VACUUM_BYTE_COUNT = 1024 * 1024;

/**
 * `secure_delete` overwrites a deleted row, but not a stale copy that an earlier page rebalance left in the unused part
 * of another page. Only VACUUM removes those.
 */
export interface SecureDeleter {
  /** Runs `deleteRows` in a transaction. A small file is then vacuumed at once, and a large one by `runPendingVacuum`. */
  runDeletion<Result>(deleteRows: (transaction: StatementExecutor) => Promise<Result>): Promise<Result>;
  runPendingVacuum(): Promise<void>;
}

async function vacuumIfPending(database: Database, maxByteCount: number): Promise<void> {
  const [{ isPending, usedByteCount }] = await database.executeStatement<{ isPending: number; usedByteCount: number }>(
    `SELECT is_vacuum_pending AS isPending, (page_count - freelist_count) * page_size AS usedByteCount
     FROM settings, pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  if (isPending === 1 && usedByteCount <= maxByteCount) {
    await database.executeStatement('VACUUM');
    await database.executeStatement('UPDATE settings SET is_vacuum_pending = 0');
  }
}

export function createSecureDeleter(database: Database): SecureDeleter {
  // VACUUM cannot run in a transaction. This queue keeps a deletion from running between it and the reset of the flag.
  const enqueueTask = createTaskQueue();

  return {
    runDeletion: deleteRows =>
      enqueueTask(async () => {
        const result = await database.runTransaction(async transaction => {
          const deletionResult = await deleteRows(transaction);
          await transaction.executeStatement('UPDATE settings SET is_vacuum_pending = 1');
          return deletionResult;
        });
        // The deletion is committed, so a failed VACUUM must not reject. It stays pending.
        await Promise.allSettled([vacuumIfPending(database, MAX_IMMEDIATE_VACUUM_BYTE_COUNT)]);
        return result;
      }),

    runPendingVacuum: () => enqueueTask(() => vacuumIfPending(database, Infinity)),
  };
}
