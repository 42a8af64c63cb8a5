import type { Database } from './database';
import { createDraftRepository } from './draftRepository';
import { createHistoryRepository } from './historyRepository';
import { createLibraryRepository } from './library/libraryRepository';
import type { Repository } from './repository';
import type { RepositoryContext } from './repositoryContext';
import { migrateDatabase, MIGRATIONS } from './schema/migrations';
import { createSearchRepository } from './search/searchRepository';
import { createSecureDeleter } from './secureDeleter';
import { createSettingsRepository, insertDefaultSettings } from './settingsRepository';
import { createSnippetRepository } from './snippets/snippetRepository';
import { TitleOrder } from './snippets/titleOrder';
import { createCategoryRepository } from './taxonomy/categoryRepository';
import { createCollectionRepository } from './taxonomy/collectionRepository';
import { createTagRepository } from './taxonomy/tagRepository';

/** These configure the connection and do not write to the file. */
const CONNECTION_PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted content with zeros.
  'PRAGMA secure_delete = ON',
  // SQLite's default temporary directories are not writable by an Android app.
  'PRAGMA temp_store = MEMORY',
  // In KiB. The default of 2 MB would read the search columns from disk for every query.
  'PRAGMA cache_size = -32768',
];

/** Rejects with `NewerDatabaseError` when a later release wrote `database`. */
export async function openRepository(database: Database): Promise<Repository> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await database.executeStatement(pragma);
  }
  await database.runTransaction(async transaction => {
    await migrateDatabase(transaction, MIGRATIONS);
    await insertDefaultSettings(transaction);
  });

  const context: RepositoryContext = {
    database,
    secureDeleter: createSecureDeleter(database),
    titleOrder: new TitleOrder(),
    mergedTagIds: new Map(),
  };
  return {
    snippets: createSnippetRepository(context),
    search: createSearchRepository(context),
    collections: createCollectionRepository(context),
    tags: createTagRepository(context),
    categories: createCategoryRepository(context),
    settings: createSettingsRepository(context),
    drafts: createDraftRepository(context),
    history: createHistoryRepository(context),
    library: createLibraryRepository(context),
  };
}
