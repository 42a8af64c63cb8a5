import { repository } from '../repositoryFixture';
import {
  buildCollectionRecord,
  findTagId,
  listTitles,
  mergeSnippets,
  readLibrary,
  searchTitles,
} from '../repositoryHelpers';

const RECORD = {
  id: 'a',
  tags: ['shell', 'git'],
  category: 'Utilities',
  description: 'Note',
  isFavorite: true,
  pinnedAt: 5,
  copyCount: 3,
  lastCopiedAt: 7,
  versions: [
    { code: 'second', savedAt: 2 },
    { code: 'first', savedAt: 2 },
  ],
};

let originalLibrary;
let deletedSnippets;

async function undeleteSnippet() {
  await repository.snippets.undeleteSnippets(deletedSnippets);
  return repository.snippets.getSnippet('a');
}

beforeEach(async () => {
  const collections = [buildCollectionRecord('Home', ['a']), buildCollectionRecord('Work', ['a', 'b'])];
  await mergeSnippets(repository, [RECORD, { id: 'b', title: 'Other', tags: ['cli'] }], { collections });
  originalLibrary = await readLibrary(repository);
  deletedSnippets = await repository.snippets.deleteSnippets(['a']);
});

it('removes the snippet and its memberships', async () => {
  expect(await listTitles(repository)).toEqual(['Other']);
  expect(await repository.collections.listCollections()).toMatchObject([{ snippetCount: 0 }, { snippetCount: 1 }]);
});

describe('undeleteSnippets', () => {
  it('returns every field, counter, version and membership', async () => {
    await undeleteSnippet();
    expect(await readLibrary(repository)).toEqual(originalLibrary);
  });

  it('makes the snippet searchable again', async () => {
    await undeleteSnippet();
    expect(await searchTitles(repository, 'git note')).toEqual(['Greeting']);
  });

  it('keeps a snippet that an import has stored under the same id', async () => {
    await mergeSnippets(repository, [{ id: 'a', title: 'Imported' }]);
    expect(await undeleteSnippet()).toMatchObject({ title: 'Imported' });
  });

  it('follows a renamed tag', async () => {
    await repository.tags.renameTag(await findTagId(repository, 'git'), 'vcs');
    expect(await undeleteSnippet()).toMatchObject({ tags: ['shell', 'vcs'] });
  });

  it('follows successive tag merges', async () => {
    await repository.tags.mergeTags(await findTagId(repository, 'git'), await findTagId(repository, 'shell'));
    await repository.tags.mergeTags(await findTagId(repository, 'shell'), await findTagId(repository, 'cli'));
    expect(await undeleteSnippet()).toMatchObject({ tags: ['cli'] });
  });

  it('does not recreate a deleted tag', async () => {
    await repository.tags.deleteTag(await findTagId(repository, 'git'));
    expect(await undeleteSnippet()).toMatchObject({ tags: ['shell'] });
  });

  it('does not recreate a deleted category', async () => {
    const [category] = await repository.categories.listCategories();
    await repository.categories.deleteCategory(category.id);
    expect(await undeleteSnippet()).toMatchObject({ category: null });
  });

  it('follows a renamed collection', async () => {
    const [collection] = await repository.collections.listCollections();
    await repository.collections.updateCollection(collection.id, { name: 'Personal', color: '#58a6ff' });
    expect(await undeleteSnippet()).toMatchObject({ collections: [{ name: 'Personal' }, { name: 'Work' }] });
  });

  it('does not recreate a deleted collection', async () => {
    const [collection] = await repository.collections.listCollections();
    await repository.collections.deleteCollection(collection.id);
    expect(await undeleteSnippet()).toMatchObject({ collections: [{ name: 'Work' }] });
  });
});
