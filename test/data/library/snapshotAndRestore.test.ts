import { repository } from '../repositoryFixture';
import {
  buildCollectionRecord,
  buildLibraryRecords,
  createCollection,
  createSnippet,
  readLibrary,
  readSnippetPages,
  updateSnippet,
} from '../repositoryHelpers';

const SETTINGS = { fontSize: 20, accentColor: '#f2cc60', viewMode: 'list', sortMode: 'copies', locale: 'zh' };
const RECORDS = buildLibraryRecords(
  [
    {
      id: 'a',
      title: 'Größe 🚀',
      code: '\uFEFFa\r\n\tb  \n',
      description: 'Note',
      language: 'Fortran77',
      category: 'Tools',
      tags: ['shell', 'git'],
      isFavorite: true,
      pinnedAt: 1_700_000_000_001,
      copyCount: 3,
      lastCopiedAt: 1_700_000_000_002,
      versions: [
        { code: '["third"]\u0001\\', savedAt: 9 },
        { code: '2', savedAt: 8 },
        { code: 'first', savedAt: 8 },
      ],
    },
    { id: 'b' },
  ],
  {
    collections: [buildCollectionRecord('Empty', []), buildCollectionRecord('Work', ['a', 'b'])],
    tags: ['git', 'shell', 'unused'].map((name, createdAt) => ({ name, createdAt })),
    categories: ['Tools', 'Unused'].map((name, createdAt) => ({ name, createdAt })),
  },
);

beforeEach(async () => {
  await repository.library.restoreRecords(RECORDS, SETTINGS);
});

it('reads back exactly the records that were restored', async () => {
  expect(await readLibrary(repository)).toEqual(RECORDS);
});

it('reads back the restored settings and the snippet count', async () => {
  const { snapshot } = await readSnippetPages(repository);
  expect(snapshot).toMatchObject({ settings: SETTINGS, snippetCount: 2 });
});

it('discards everything that was added or edited since the backup', async () => {
  await createSnippet(repository, { tags: ['later'], collectionIds: [await createCollection(repository, 'Later')] });
  await updateSnippet(repository, 'a', { categoryId: await repository.categories.createCategory('Later') });

  expect(await repository.library.restoreRecords(RECORDS, SETTINGS)).toEqual({
    addedCount: 2,
    updatedCount: 0,
    skippedCount: 0,
  });
  expect(await readLibrary(repository)).toEqual(RECORDS);
});

it('orders a snapshot independently of the order of insertion', async () => {
  const reversedRecords = Object.fromEntries(
    Object.entries(RECORDS).map(([key, items]) => [key, [...items].reverse()]),
  );
  await repository.library.restoreRecords(reversedRecords, SETTINGS);
  expect(await readLibrary(repository)).toEqual(RECORDS);
});

it('omits the versions on request', async () => {
  const { snippets } = await readLibrary(repository, { includeVersions: false });
  expect(snippets[0].versions).toEqual([]);
});

it('limits a selection to what its snippets use', async () => {
  expect(await readLibrary(repository, { snippetIds: ['a', 'a', 'missing'] })).toMatchObject({
    snippets: [{ id: 'a' }],
    collections: [{ name: 'Work', memberships: [{ snippetId: 'a' }] }],
    tags: [{ name: 'git' }, { name: 'shell' }],
    categories: [{ name: 'Tools' }],
  });
});

it('bounds a page by the length of its code and versions', async () => {
  const code = 'a'.repeat(100_000);
  const snippets = ['1', '2', '3', '4', '5'].map(id => ({ id, code, versions: [{ code, savedAt: 1 }] }));
  await repository.library.restoreRecords(buildLibraryRecords(snippets), SETTINGS);

  const { pages } = await readSnippetPages(repository);

  expect(pages.map(page => page.length)).toEqual([2, 2, 1]);
});

it('delays an edit until the snapshot has been read', async () => {
  let editPromise;
  const snippets = await repository.library.readSnapshot({ snippetIds: ['b'], includeVersions: false }, snapshot => {
    editPromise = updateSnippet(repository, 'b', { title: 'Edited' });
    return snapshot.readNextSnippets();
  });
  await editPromise;

  expect(snippets).toMatchObject([{ title: 'Greeting' }]);
  expect(await repository.snippets.getSnippet('b')).toMatchObject({ title: 'Edited' });
});
