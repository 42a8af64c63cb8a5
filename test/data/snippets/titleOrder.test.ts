import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { database, repository } from '../repositoryFixture';
import { buildLibraryRecords, createSnippet, listTitles, mergeSnippets, updateSnippet } from '../repositoryHelpers';

const BY_TITLE = { sortMode: 'title' };

afterEach(() => jest.restoreAllMocks());

function mergeTitles(titles) {
  const records = titles.map(title => ({ id: title, title }));
  return mergeSnippets(repository, records);
}

it.each([
  ['en', ['apple', 'Banana', 'Éclair', 'step 2', 'Step 10', 'zebra']],
  ['sv', ['apple', 'zebra', 'ärm']],
  ['zh', ['北京', '上海', '中国']],
])('collates titles for the locale %s', async (locale, expected) => {
  await mergeTitles([...expected].reverse());
  expect(await listTitles(repository, { ...BY_TITLE, locale })).toEqual(expected);
});

describe('after the order is cached', () => {
  beforeEach(async () => {
    await mergeTitles(['b', 'd', 'ö', 'z']);
    await listTitles(repository, BY_TITLE);
  });

  it('follows a change of locale', async () => {
    expect(await listTitles(repository, { ...BY_TITLE, locale: 'sv' })).toEqual(['b', 'd', 'z', 'ö']);
  });

  it.each([
    ['a new snippet', () => createSnippet(repository, { title: 'C' }), 'b C d ö z'],
    ['a changed title', () => updateSnippet(repository, 'z', { title: 'a' }), 'a b d ö'],
    ['a deletion', () => repository.snippets.deleteSnippets(['d']), 'b ö z'],
    ['a merge', () => mergeTitles(['zz', 'c2', 'a', 'c1']), 'a b c1 c2 d ö z zz'],
    ['a restore', () => repository.library.restoreRecords(buildLibraryRecords([{}]), DEFAULT_SETTINGS), 'Greeting'],
  ])('reflects %s', async (_description, changeLibrary, expected) => {
    await changeLibrary();
    const expectedTitles = expected.split(' ');
    expect(await listTitles(repository, { ...BY_TITLE, limit: expectedTitles.length })).toEqual(expectedTitles);
  });

  it('ignores a save whose commit failed', async () => {
    database.failOnSql(/COMMIT/);
    await expect(updateSnippet(repository, 'z', { title: 'a' })).rejects.toThrow('SQLITE_FULL');
    database.clearFailure();

    expect(await listTitles(repository, BY_TITLE)).toEqual(['b', 'd', 'ö', 'z']);
  });
});

describe('with 256 cached titles', () => {
  let compareSpy;

  beforeEach(async () => {
    await mergeTitles(Array.from({ length: 256 }, (_item, index) => `t${index}`));
    await listTitles(repository, BY_TITLE);
    compareSpy = jest.spyOn(Intl.Collator.prototype, 'compare', 'get');
  });

  it('compares no titles for a copy, a favorite, a pin or another page', async () => {
    await repository.snippets.recordCopy('t1');
    await repository.snippets.setFavorite(['t2'], true);
    await repository.snippets.setPinned('t3', true);
    await listTitles(repository, { ...BY_TITLE, offset: 100 });
    await listTitles(repository, { ...BY_TITLE, favoritesOnly: true });

    expect(compareSpy).not.toHaveBeenCalled();
  });

  it('positions a changed title with 8 comparisons', async () => {
    await updateSnippet(repository, 't1', { title: 't99b' });
    await listTitles(repository, BY_TITLE);

    expect(compareSpy).toHaveBeenCalledTimes(8);
  });
});
