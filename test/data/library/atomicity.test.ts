import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { buildDraftContent } from '../../fakes/buildDraftContent';
import { database, repository } from '../repositoryFixture';
import {
  buildCollectionRecord,
  buildLibraryRecords,
  listTitles,
  readLibrary,
  searchSnippets,
} from '../repositoryHelpers';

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

async function readObservableState() {
  return {
    library: await readLibrary(repository),
    settings: await repository.settings.getSettings(),
    drafts: await repository.drafts.listDrafts(),
    sortedTitles: await listTitles(repository, { sortMode: 'title', limit: 2 }),
    searchPage: await searchSnippets(repository, 'g'),
  };
}

describe.each([
  ['a merge', () => repository.library.mergeRecords(FILE_RECORDS, 'replaceWithNewer')],
  ['a restore', () => repository.library.restoreRecords(FILE_RECORDS, { ...DEFAULT_SETTINGS, fontSize: 20 })],
])('%s', (_description, writeRecords) => {
  it('commits once, so that SQLite discards all of it when the process ends midway', async () => {
    const initialStatementCount = database.statements.length;

    await writeRecords();

    const statements = database.statements.slice(initialStatementCount);
    expect(statements[0]).toBe('BEGIN');
    expect(statements.filter(sql => sql === 'COMMIT')).toHaveLength(1);
  });

  it('leaves the library unchanged whichever statement fails', async () => {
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
});
