import { repository } from '../repositoryFixture';
import { buildCollectionRecord, createSnippet, listTitles, mergeSnippets } from '../repositoryHelpers';

describe.each([
  ['recent', ['C', 'A', 'B']],
  ['title', ['A', 'B', 'C']],
  ['copies', ['B', 'A', 'C']],
])('sorted by %s', (sortMode, expectedTitles) => {
  beforeEach(() =>
    mergeSnippets(repository, [
      { id: 'a', title: 'A', updatedAt: 2, copyCount: 1, lastCopiedAt: 9 },
      { id: 'b', title: 'B', updatedAt: 1, copyCount: 3, lastCopiedAt: 7, isFavorite: true },
      { id: 'c', title: 'C', updatedAt: 3, copyCount: 1, lastCopiedAt: 8 },
    ]),
  );

  it('orders the snippets', async () => {
    expect(await listTitles(repository, { sortMode })).toEqual(expectedTitles);
  });

  it('lists a pinned snippet first and pages across the pinned section', async () => {
    await mergeSnippets(repository, [{ id: 'z', title: 'Z', updatedAt: 0, pinnedAt: 1 }]);

    const firstPage = await listTitles(repository, { sortMode, offset: 0, limit: 2 });
    const secondPage = await listTitles(repository, { sortMode, offset: 2, limit: 5 });

    expect([...firstPage, ...secondPage]).toEqual(['Z', ...expectedTitles]);
  });

  it('lists the last pin first when the clock has not advanced', async () => {
    await repository.snippets.setPinned('a', true);
    await repository.snippets.setPinned('c', true);
    jest.setSystemTime(500);
    await repository.snippets.setPinned('b', true);

    expect(await listTitles(repository, { sortMode })).toEqual(['B', 'C', 'A']);
  });

  it('returns an unpinned snippet to its position', async () => {
    await repository.snippets.setPinned('b', true);
    await repository.snippets.setPinned('c', true);
    await repository.snippets.setPinned('b', false);
    await repository.snippets.setPinned('c', false);

    expect(await listTitles(repository, { sortMode })).toEqual(expectedTitles);
  });

  it('leaves a pinned snippet out of the favorites', async () => {
    await repository.snippets.setPinned('a', true);
    expect(await listTitles(repository, { sortMode, favoritesOnly: true })).toEqual(['B']);
  });
});

// The two sizes take different query plans.
it.each([20, 1_200])('lists and counts a collection of half of %i snippets', async snippetCount => {
  const records = Array.from({ length: snippetCount }, (_item, index) => ({
    id: `id${index}`,
    title: String(index),
    updatedAt: 5_000 - index,
    copyCount: 5_000 - index,
    isFavorite: index === 2 || index === 3,
    pinnedAt: index === 8 || index === 9 ? index : null,
  }));
  const memberIds = records.filter((_record, index) => index % 2 === 0).map(record => record.id);
  await mergeSnippets(repository, records, { collections: [buildCollectionRecord('Even', memberIds)] });
  const [{ id: collectionId }] = await repository.collections.listCollections();

  for (const sortMode of ['recent', 'title', 'copies']) {
    expect(await listTitles(repository, { collectionId, sortMode, limit: 4 })).toEqual(['8', '0', '2', '4']);
    expect(await listTitles(repository, { collectionId, sortMode, favoritesOnly: true })).toEqual(['2']);
  }
  expect(await repository.snippets.countSnippets({ collectionId, favoritesOnly: false })).toEqual({
    totalCount: snippetCount / 2,
    pinnedCount: 1,
  });
});

it('lists snippets created in one millisecond newest first', async () => {
  for (const title of ['A', 'B', 'C', 'D']) {
    await createSnippet(repository, { title });
  }
  expect(await listTitles(repository)).toEqual(['D', 'C', 'B', 'A']);
});

it.each([
  [false, { totalCount: 3, pinnedCount: 2 }],
  [true, { totalCount: 2, pinnedCount: 1 }],
])('counts the library with favoritesOnly %s', async (favoritesOnly, expected) => {
  await mergeSnippets(repository, [
    { id: 'a', pinnedAt: 0 },
    { id: 'b', pinnedAt: 1, isFavorite: true },
    { id: 'c', isFavorite: true },
  ]);
  expect(await repository.snippets.countSnippets({ collectionId: null, favoritesOnly })).toEqual(expected);
});

it('lists the copied snippets by their last copy', async () => {
  await mergeSnippets(repository, [{ id: 'a', lastCopiedAt: 2 }, { id: 'b', lastCopiedAt: 1 }, { id: 'c' }]);
  expect(await repository.snippets.listRecentlyCopied(5)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
});

it('lists the languages in use by count', async () => {
  await mergeSnippets(repository, [
    { id: 'a', language: 'go' },
    { id: 'b', language: 'sql' },
    { id: 'c', language: 'sql' },
  ]);
  expect(await repository.snippets.listLanguageCounts()).toEqual([
    { language: 'sql', snippetCount: 2 },
    { language: 'go', snippetCount: 1 },
  ]);
});
