import type { Database, StatementExecutor } from './database';

// `secure_delete` overwrites a deleted row, but not a stale copy that an earlier page rebalance left in the unused part
// of another page. Only VACUUM removes those.

/** About 400 typical snippets. VACUUM rewrites the whole file, so a larger one would keep the user waiting. */
const MAX_IMMEDIATE_VACUUM_BYTE_COUNT = 1024 * 1024;

export async function runPendingVacuum(database: Database, maxByteCount: number = Infinity): Promise<void> {
  const [{ deletionCount, usedByteCount }] = await database.executeStatement<{
    deletionCount: number;
    usedByteCount: number;
  }>(
    `SELECT deletions_since_vacuum AS deletionCount, (page_count - freelist_count) * page_size AS usedByteCount
     FROM settings, pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  if (deletionCount > 0 && usedByteCount <= maxByteCount) {
    await database.executeStatement('VACUUM');
    // A deletion that was queued behind the VACUUM has raised the count, and stays pending.
    await database.executeStatement('UPDATE settings SET deletions_since_vacuum = deletions_since_vacuum - ?', [
      deletionCount,
    ]);
  }
}

/** Runs `deleteRows` in a transaction. A small file is then vacuumed at once, and a large one by `runPendingVacuum`. */
export async function runSecureDeletion<Result>(
  database: Database,
  deleteRows: (transaction: StatementExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction(async transaction => {
    const deletionResult = await deleteRows(transaction);
    await transaction.executeStatement('UPDATE settings SET deletions_since_vacuum = deletions_since_vacuum + 1');
    return deletionResult;
  });
  // The deletion is committed, so a failed VACUUM must not reject. It stays pending.
  await Promise.allSettled([runPendingVacuum(database, MAX_IMMEDIATE_VACUUM_BYTE_COUNT)]);
  return result;
}
