import type { SnippetRepository } from '../repository';
import type { RepositoryContext } from '../repositoryContext';
import { deleteSnippets, undeleteSnippets } from './deleteSnippets';
import { countSnippets, listLanguageCounts, listRecentlyCopied, listSnippetIds, listSnippets } from './listSnippets';
import { readCode, readSnippet } from './readSnippets';
import { createSnippet, duplicateSnippet, updateSnippet } from './saveSnippet';
import { addTag, recordCopy, setFavorite, setPinned } from './snippetActions';

export function createSnippetRepository(context: RepositoryContext): SnippetRepository {
  const { database } = context;
  return {
    listSnippets: request => listSnippets(context, request),
    listSnippetIds: scope => listSnippetIds(database, scope),
    listRecentlyCopied: limit => listRecentlyCopied(database, limit),
    listLanguageCounts: () => listLanguageCounts(database),
    countSnippets: scope => countSnippets(database, scope),
    getSnippet: snippetId => readSnippet(database, snippetId),
    getCode: snippetId => readCode(database, snippetId),
    createSnippet: input => createSnippet(context, input),
    updateSnippet: (snippetId, input) => updateSnippet(context, snippetId, input),
    duplicateSnippet: (snippetId, titleSuffix) => duplicateSnippet(context, snippetId, titleSuffix),
    recordCopy: snippetId => recordCopy(database, snippetId),
    setPinned: (snippetId, isPinned) => setPinned(database, snippetId, isPinned),
    setFavorite: (snippetIds, isFavorite) => setFavorite(database, snippetIds, isFavorite),
    addTag: (snippetIds, tagName) => addTag(database, snippetIds, tagName),
    deleteSnippets: snippetIds => deleteSnippets(context, snippetIds),
    undeleteSnippets: deletedSnippets => undeleteSnippets(context, deletedSnippets),
  };
}
