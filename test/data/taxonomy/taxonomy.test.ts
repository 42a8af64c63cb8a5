import { repository } from '../repositoryFixture';
import { createCollection, findTagId, mergeSnippets, readLibrary, searchTitles } from '../repositoryHelpers';

describe.each([
  {
    kind: 'collection',
    createItem: name => createCollection(repository, name),
    renameItem: (id, name) => repository.collections.updateCollection(id, { name, color: '#58a6ff' }),
    listItems: () => repository.collections.listCollections(),
  },
  {
    kind: 'category',
    createItem: name => repository.categories.createCategory(name),
    renameItem: (id, name) => repository.categories.renameCategory(id, name),
    listItems: () => repository.categories.listCategories(),
  },
])('$kind names', ({ createItem, renameItem, listItems }) => {
  it('are trimmed and collated', async () => {
    await Promise.all(['zeta', ' Über ', 'alpha'].map(createItem));
    expect((await listItems()).map(item => item.name)).toEqual(['alpha', 'Über', 'zeta']);
  });

  it('are unique without regard to case', async () => {
    await createItem('Über');
    await expect(createItem('über')).rejects.toMatchObject({
      problem: { code: 'nameTaken', params: { name: 'Über' } },
    });
  });

  it('stay unique on a rename', async () => {
    await renameItem(await createItem('First'), 'Über');
    await expect(renameItem(await createItem('Second'), 'ÜBER')).rejects.toMatchObject({
      problem: { code: 'nameTaken' },
    });
  });

  it('can change their own case', async () => {
    await renameItem(await createItem('sql'), 'SQL');
    expect(await listItems()).toMatchObject([{ name: 'SQL' }]);
  });

  it('have at most 60 characters', async () => {
    await expect(createItem('a'.repeat(61))).rejects.toMatchObject({ problem: { code: 'nameTooLong' } });
  });
});

describe('collections', () => {
  let collectionId;

  beforeEach(async () => {
    await mergeSnippets(repository, [{ id: 'a', language: 'go' }, { id: 'b' }, { id: 'c' }]);
    collectionId = await createCollection(repository, 'Work');
    await repository.collections.addSnippets(collectionId, ['a', 'b', 'c', 'c', 'missing']);
  });

  it('count their snippets by language', async () => {
    const languageCounts = [
      { language: 'python', snippetCount: 2 },
      { language: 'go', snippetCount: 1 },
    ];
    expect(await repository.collections.listCollections()).toEqual([
      { id: collectionId, name: 'Work', color: '#58a6ff', snippetCount: 3, languageCounts },
    ]);
  });

  it('can be recolored', async () => {
    await repository.collections.updateCollection(collectionId, { name: 'Work', color: '#f2cc60' });
    expect(await repository.collections.listCollections()).toMatchObject([{ color: '#f2cc60' }]);
  });

  it('remove a snippet from one collection only', async () => {
    await repository.collections.addSnippets(await createCollection(repository, 'Home'), ['a']);
    await repository.collections.removeSnippets(collectionId, ['a']);
    expect(await repository.snippets.getSnippet('a')).toMatchObject({ collections: [{ name: 'Home' }] });
  });

  it('keep their snippets when deleted', async () => {
    await repository.collections.deleteCollection(collectionId);
    expect(await readLibrary(repository)).toMatchObject({
      snippets: [{ id: 'a' }, { id: 'b' }, { id: 'c' }],
      collections: [],
    });
  });
});

describe('categories', () => {
  beforeEach(() => mergeSnippets(repository, [{ id: 'a', category: 'Database' }, { id: 'b' }]));

  it('count their snippets', async () => {
    expect(await repository.categories.listCategories()).toMatchObject([{ name: 'Database', snippetCount: 1 }]);
  });

  it('are removed from their snippets when deleted', async () => {
    const [category] = await repository.categories.listCategories();
    await repository.categories.deleteCategory(category.id);
    expect(await repository.snippets.getSnippet('a')).toMatchObject({ category: null, updatedAt: 200 });
  });
});

describe('tags', () => {
  let shellTagId;

  beforeEach(async () => {
    await mergeSnippets(repository, [
      { id: 'a', title: 'A', tags: ['shell', 'cli'] },
      { id: 'b', title: 'B', tags: ['shell'] },
    ]);
    shellTagId = await findTagId(repository, 'shell');
  });

  it('are listed with their counts, unused ones included', async () => {
    await repository.snippets.deleteSnippets(['a']);
    expect(await repository.tags.listTags()).toMatchObject([
      { name: 'cli', snippetCount: 0 },
      { name: 'shell', snippetCount: 1 },
    ]);
  });

  it('match only their new name after a rename', async () => {
    await repository.tags.renameTag(shellTagId, 'Terminal');
    expect(await searchTitles(repository, 'terminal')).toEqual(['B', 'A']);
    expect(await searchTitles(repository, 'shell')).toEqual([]);
  });

  it.each([
    ['CLI', 'nameTaken'],
    ['a b', 'tagInvalid'],
  ])('reject the new name %j with %s', async (name, code) => {
    await expect(repository.tags.renameTag(shellTagId, name)).rejects.toMatchObject({ problem: { code } });
  });

  it('leave one tag on a snippet that had both merged tags', async () => {
    await repository.tags.mergeTags(shellTagId, await findTagId(repository, 'cli'));
    expect(await readLibrary(repository)).toMatchObject({
      snippets: [{ tags: ['cli'] }, { tags: ['cli'] }],
      tags: [{ name: 'cli' }],
    });
  });

  it('match only the target after a merge', async () => {
    await repository.tags.mergeTags(shellTagId, await findTagId(repository, 'cli'));
    expect(await searchTitles(repository, 'cli')).toEqual(['B', 'A']);
    expect(await searchTitles(repository, 'shell')).toEqual([]);
  });

  it('reject a merge into themselves', async () => {
    await expect(repository.tags.mergeTags(shellTagId, shellTagId)).rejects.toThrow(RangeError);
  });

  it('are removed from their snippets and from search when deleted', async () => {
    await repository.tags.deleteTag(shellTagId);
    expect(await repository.snippets.getSnippet('a')).toMatchObject({ tags: ['cli'] });
    expect(await searchTitles(repository, 'shell')).toEqual([]);
  });
});
