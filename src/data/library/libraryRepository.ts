import type { StatementExecutor } from '../database';
import type { LibraryRepository } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { insertDefaultSettings, writeSettings } from '../settingsRepository';
import type { TitleOrder } from '../snippets/titleOrder';
import { mergeRecords } from './mergeRecords';
import { openSnapshot } from './openSnapshot';
import { planMerge } from './planMerge';

/** Every table but `settings`. Children come first: one pass over each is faster than a cascade from every snippet. */
const LIBRARY_TABLES = [
  'draft',
  'membership',
  'snippet_tag',
  'snippet_version',
  'snippet_search',
  'snippet_code',
  'snippet',
  'collection',
  'tag',
  'category',
];

async function clearLibrary(transaction: StatementExecutor, titleOrder: TitleOrder): Promise<void> {
  titleOrder.invalidateAll();
  for (const table of LIBRARY_TABLES) {
    await transaction.executeStatement(`DELETE FROM ${table}`);
  }
}

export function createLibraryRepository({ database, secureDeleter, titleOrder }: RepositoryContext): LibraryRepository {
  return {
    previewMerge: async (records, strategy) => {
      const plan = await database.runTransaction(transaction => planMerge(transaction, records.snippets, strategy));
      return plan.outcome;
    },

    mergeRecords: (records, strategy, onProgress) =>
      database.runTransaction(transaction => mergeRecords(transaction, titleOrder, { records, strategy, onProgress })),

    restoreRecords: (records, settings, onProgress) =>
      secureDeleter.runDeletion(async transaction => {
        await clearLibrary(transaction, titleOrder);
        await writeSettings(transaction, settings);
        return mergeRecords(transaction, titleOrder, { records, strategy: 'keepStored', onProgress });
      }),

    readSnapshot: (options, reader) =>
      database.runTransaction(async transaction => reader(await openSnapshot(transaction, options))),

    deleteAllData: () =>
      secureDeleter.runDeletion(async transaction => {
        await clearLibrary(transaction, titleOrder);
        await transaction.executeStatement('DELETE FROM settings');
        await insertDefaultSettings(transaction);
      }),

    runPendingVacuum: secureDeleter.runPendingVacuum,
  };
}
