import { v7 as createId } from 'uuid';
import { countCodePoints } from '../../domain/codePoints';
import type { SnippetInput } from '../../domain/snippet';
import { MAX_TITLE_LENGTH, validateSnippet } from '../../domain/validation';
import { assertValid } from '../../domain/validationProblem';
import type { StatementExecutor } from '../database';
import { deleteDraft } from '../draftRepository';
import type { RepositoryContext } from '../repositoryContext';
import { setSnippetCollections } from '../taxonomy/memberships';
import { getTagIds, upsertTags } from '../taxonomy/upsertByName';
import { readSnippet } from './readSnippets';
import { readStoredSnippet } from './readStoredSnippets';
import type { StoredSnippet } from './storedSnippet';
import type { TitleOrder } from './titleOrder';
import { replaceSnippets, writeSnippets } from './writeStoredSnippets';

const SCALAR_FIELDS = ['title', 'code', 'description', 'language', 'categoryId'] as const;

type EditableFields = Pick<StoredSnippet, (typeof SCALAR_FIELDS)[number] | 'tagIds'>;

/** Validates `input`, creates its missing tags and drops an unknown category. */
async function resolveInput(transaction: StatementExecutor, input: SnippetInput): Promise<EditableFields> {
  assertValid(validateSnippet(input));
  const tagRecords = input.tags.map(name => ({ name, createdAt: null }));
  const tagIdsByName = await upsertTags(transaction, tagRecords);
  const [category] = await transaction.executeStatement<{ id: string }>('SELECT id FROM category WHERE id = ?', [
    input.categoryId,
  ]);
  return {
    title: input.title.trim(),
    code: input.code,
    description: input.description,
    language: input.language,
    categoryId: category?.id ?? null,
    tagIds: getTagIds(input.tags, tagIdsByName),
  };
}

function hasEqualFields(left: EditableFields, right: EditableFields): boolean {
  return SCALAR_FIELDS.every(field => left[field] === right[field]) && left.tagIds.join() === right.tagIds.join();
}

async function insertSnippet(
  transaction: StatementExecutor,
  titleOrder: TitleOrder,
  input: SnippetInput,
): Promise<string> {
  const now = Date.now();
  const snippet: StoredSnippet = {
    ...(await resolveInput(transaction, input)),
    // Version 7 UUIDs ascend, so the id orders snippets that were created in the same millisecond.
    id: createId(),
    isFavorite: false,
    pinnedAt: null,
    copyCount: 0,
    lastCopiedAt: null,
    createdAt: now,
    updatedAt: now,
    versions: [],
  };
  await writeSnippets(transaction, titleOrder, [snippet]);
  await setSnippetCollections(transaction, snippet.id, input.collectionIds);
  return snippet.id;
}

export function createSnippet({ database, titleOrder }: RepositoryContext, input: SnippetInput): Promise<string> {
  return database.runTransaction(async transaction => {
    await deleteDraft(transaction, null);
    return insertSnippet(transaction, titleOrder, input);
  });
}

export function updateSnippet(
  { database, titleOrder }: RepositoryContext,
  snippetId: string,
  input: SnippetInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const snippet = await readStoredSnippet(transaction, snippetId);
    const fields = await resolveInput(transaction, input);
    const changedMembershipCount = await setSnippetCollections(transaction, snippetId, input.collectionIds);
    if (changedMembershipCount > 0 || !hasEqualFields(snippet, fields)) {
      await replaceSnippets(transaction, titleOrder, [{ ...snippet, ...fields, updatedAt: Date.now() }]);
    }
    await deleteDraft(transaction, snippetId);
  });
}

export function duplicateSnippet(
  { database, titleOrder }: RepositoryContext,
  snippetId: string,
  titleSuffix: string,
): Promise<string> {
  return database.runTransaction(async transaction => {
    const snippet = await readSnippet(transaction, snippetId);
    const titlePrefix = [...snippet.title].slice(0, MAX_TITLE_LENGTH - countCodePoints(titleSuffix)).join('');
    return insertSnippet(transaction, titleOrder, {
      ...snippet,
      title: titlePrefix.trimEnd() + titleSuffix,
      categoryId: snippet.category?.id ?? null,
      collectionIds: snippet.collections.map(collection => collection.id),
    });
  });
}
