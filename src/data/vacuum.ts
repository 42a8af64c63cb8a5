import type { Database } from './database';

/** About 1,500 typical snippets. VACUUM rewrites them all, and the user waits for it. */
const MAX_VACUUM_BYTE_COUNT = 4 * 1024 * 1024;

async function vacuumSmallDatabase(database: Database): Promise<void> {
  const [{ usedByteCount }] = await database.executeStatement<{ usedByteCount: number }>(
    `SELECT (page_count - freelist_count) * page_size AS usedByteCount
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  if (usedByteCount <= MAX_VACUUM_BYTE_COUNT) {
    await database.executeStatement('VACUUM');
  }
}

/**
 * `secure_delete` overwrites a deleted row, but not a stale copy that an earlier page rebalance left in the unused part
 * of another page. Only VACUUM removes those. This never rejects, since the deletion itself is already committed.
 */
export async function vacuumAfterDeletion(database: Database): Promise<void> {
  await Promise.allSettled([vacuumSmallDatabase(database)]);
}
