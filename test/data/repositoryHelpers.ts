import { EMPTY_SEARCH_FILTERS } from '../../src/domain/search';
import { buildSnippetInput } from '../fakes/buildSnippetInput';

const WHOLE_LIBRARY = { collectionId: null, favoritesOnly: false };

function buildSnippetRecord(overrides = {}) {
  return {
    id: 'record',
    title: 'Greeting',
    code: 'print("hello")',
    description: '',
    language: 'python',
    category: null,
    tags: [],
    isFavorite: false,
    pinnedAt: null,
    copyCount: 0,
    lastCopiedAt: null,
    createdAt: 100,
    updatedAt: 200,
    versions: [],
    ...overrides,
  };
}

export function buildCollectionRecord(name, snippetIds, overrides = {}) {
  const memberships = snippetIds.map(snippetId => ({ snippetId, addedAt: 30 }));
  return { name, color: '#7cd992', createdAt: 10, updatedAt: 20, memberships, ...overrides };
}

export function buildLibraryRecords(snippetOverrides, otherRecords = {}) {
  const snippets = snippetOverrides.map(overrides => buildSnippetRecord(overrides));
  return { snippets, collections: [], tags: [], categories: [], ...otherRecords };
}

export function createSnippet(repository, overrides = {}) {
  return repository.snippets.createSnippet(buildSnippetInput(overrides));
}

export function updateSnippet(repository, snippetId, overrides = {}) {
  return repository.snippets.updateSnippet(snippetId, buildSnippetInput(overrides));
}

export function createCollection(repository, name) {
  return repository.collections.createCollection({ name, color: '#58a6ff' });
}

export function mergeSnippets(repository, snippetOverrides, otherRecords = {}) {
  return repository.library.mergeRecords(buildLibraryRecords(snippetOverrides, otherRecords), 'replaceWithNewer');
}

export async function findTagId(repository, name) {
  const tags = await repository.tags.listTags();
  return tags.find(tag => tag.name === name)?.id;
}

export async function listTitles(repository, overrides = {}) {
  const request = { ...WHOLE_LIBRARY, sortMode: 'recent', locale: 'en', offset: 0, limit: 100, ...overrides };
  const snippets = await repository.snippets.listSnippets(request);
  return snippets.map(snippet => snippet.title);
}

export async function listVersionCodes(repository, snippetId) {
  const versions = await repository.history.listVersions(snippetId);
  return versions.map(version => version.code);
}

export function searchSnippets(repository, query, { filters, ...overrides } = {}) {
  const request = { query, filters: { ...EMPTY_SEARCH_FILTERS, ...filters }, offset: 0, limit: 100, ...overrides };
  return repository.search.searchSnippets(request);
}

export async function searchTitles(repository, query, overrides = {}) {
  const { results } = await searchSnippets(repository, query, overrides);
  return results.map(result => result.snippet.title);
}

export function readSnippetPages(repository, options = {}) {
  return repository.library.readSnapshot({ snippetIds: null, includeVersions: true, ...options }, async snapshot => {
    const pages = [];
    for (let page = await snapshot.readNextSnippets(); page.length > 0; page = await snapshot.readNextSnippets()) {
      pages.push(page);
    }
    return { snapshot, pages };
  });
}

export async function readLibrary(repository, options = {}) {
  const { snapshot, pages } = await readSnippetPages(repository, options);
  const { collections, tags, categories } = snapshot;
  return { snippets: pages.flat(), collections, tags, categories };
}
