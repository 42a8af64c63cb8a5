import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createFakeDatabase } from '../fakes/createFakeDatabase';
import { createFakeRepository } from '../fakes/createFakeRepository';
import {
  buildCollectionRecord,
  buildDraftContent,
  buildLibraryRecords,
  listTitles,
  readLibrary,
  searchSnippets,
} from './repositoryHelpers';

const STORED_RECORDS = buildLibraryRecords(
  [
    { id: 'a', title: 'Alpha', tags: ['git'], category: 'Tools', versions: [{ code: 'old', savedAt: 1 }] },
    { id: 'b', title: 'Beta', isFavorite: true },
  ],
  { collections: [buildCollectionRecord('Work', ['a'])] },
);
const FILE_RECORDS = buildLibraryRecords(
  [
    { id: 'a', title: 'Zeta', code: 'changed', tags: ['new'], updatedAt: 300 },
    { id: 'b', title: 'Beta' },
    { id: 'c', title: 'Added', tags: ['git'], category: 'New', versions: [{ code: 'old', savedAt: 1 }] },
  ],
  { collections: [buildCollectionRecord('Home', ['b', 'c'])] },
);

let database;
let repository;

beforeEach(async () => {
  database = createFakeDatabase();
  repository = await createFakeRepository(database);
});

async function readObservableState() {
  return {
    library: await readLibrary(repository),
    settings: await repository.settings.getSettings(),
    drafts: await repository.drafts.listDrafts(),
    sortedTitles: await listTitles(repository, { sortMode: 'title', limit: 2 }),
    searchPage: await searchSnippets(repository, 'g'),
  };
}

it.each([
  ['a merge', () => repository.library.mergeRecords(FILE_RECORDS, 'replaceWithNewer')],
  ['a restore', () => repository.library.restoreRecords(FILE_RECORDS, { ...DEFAULT_SETTINGS, fontSize: 20 })],
])('leaves the library unchanged whichever statement of %s fails', async (_description, writeRecords) => {
  await repository.library.mergeRecords(STORED_RECORDS, 'keepStored');
  await repository.drafts.saveDraft('a', buildDraftContent());
  const originalState = await readObservableState();

  // The loop ends when the failing offset is past the COMMIT.
  for (let offset = 0; ; offset++) {
    const initialStatementCount = database.statements.length;
    database.failAtStatement(offset);
    const [outcome] = await Promise.allSettled([writeRecords()]);
    database.clearFailure();
    if (outcome.status === 'fulfilled') {
      expect(database.statements[initialStatementCount + offset - 1]).toBe('COMMIT');
      break;
    }
    expect(outcome.reason.message).toContain('SQLITE_FULL');
    expect(await readObservableState()).toEqual(originalState);
  }

  expect(await listTitles(repository, { sortMode: 'title' })).toEqual(['Added', 'Beta', 'Zeta']);
});
