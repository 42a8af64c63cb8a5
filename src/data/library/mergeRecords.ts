import type {
  CollectionRecord,
  LibraryRecords,
  NameRecord,
  ProgressListener,
  SnippetRecord,
} from '../../domain/libraryRecords';
import { validateSnippet } from '../../domain/validation';
import { assertValid } from '../../domain/validationProblem';
import type { StatementExecutor } from '../database';
import type { MergeOutcome, MergeStrategy } from '../repository';
import { splitIntoWriteBatches, type StoredSnippet } from '../snippets/storedSnippet';
import type { TitleOrder } from '../snippets/titleOrder';
import { replaceSnippets, writeSnippets } from '../snippets/writeStoredSnippets';
import { insertMemberships } from '../taxonomy/memberships';
import { getIdByName, getTagIds, upsertCategories, upsertCollections, upsertTags } from '../taxonomy/upsertByName';
import { planMerge } from './planMerge';

interface MergeRequest {
  records: LibraryRecords;
  strategy: MergeStrategy;
  onProgress?: ProgressListener;
}

function toNameRecords(names: string[]): NameRecord[] {
  return [...new Set(names)].map(name => ({ name, createdAt: null }));
}

/** Creates the missing tags and categories, and resolves the function that replaces a record's names with their ids. */
async function createRecordResolver(
  transaction: StatementExecutor,
  { snippets, tags, categories }: LibraryRecords,
): Promise<(record: SnippetRecord) => StoredSnippet> {
  const mentionedTags = toNameRecords(snippets.flatMap(snippet => snippet.tags));
  const mentionedCategories = toNameRecords(snippets.flatMap(snippet => snippet.category ?? []));
  const tagIdsByName = await upsertTags(transaction, [...tags, ...mentionedTags]);
  const categoryIdsByName = await upsertCategories(transaction, [...categories, ...mentionedCategories]);
  const now = Date.now();

  return record => {
    assertValid(validateSnippet(record));
    return {
      ...record,
      title: record.title.trim(),
      tagIds: getTagIds(record.tags, tagIdsByName),
      categoryId: record.category === null ? null : getIdByName(record.category, categoryIdsByName),
      createdAt: record.createdAt ?? record.updatedAt ?? now,
      updatedAt: record.updatedAt ?? record.createdAt ?? now,
    };
  };
}

async function mergeCollections(transaction: StatementExecutor, collections: CollectionRecord[]): Promise<void> {
  const collectionIdsByName = await upsertCollections(transaction, collections);
  const now = Date.now();
  const memberships = collections.flatMap(collection => {
    const collectionId = getIdByName(collection.name, collectionIdsByName);
    return collection.memberships.map(({ snippetId, addedAt }) => ({
      collectionId,
      snippetId,
      addedAt: addedAt ?? now,
    }));
  });
  await insertMemberships(transaction, memberships);
}

/** Progress counts every record, so it starts at the number of skipped ones. */
export async function mergeRecords(
  transaction: StatementExecutor,
  titleOrder: TitleOrder,
  { records, strategy, onProgress }: MergeRequest,
): Promise<MergeOutcome> {
  const { addedRecords, updatedRecords, outcome } = await planMerge(transaction, records.snippets, strategy);
  const writtenRecords = { ...records, snippets: addedRecords.concat(updatedRecords) };
  const resolveRecord = await createRecordResolver(transaction, writtenRecords);

  let completedCount = 0;
  const reportProgress = (recordCount: number): void => {
    completedCount += recordCount;
    onProgress?.(completedCount, records.snippets.length);
  };
  reportProgress(outcome.skippedCount);
  for (const batch of splitIntoWriteBatches(addedRecords)) {
    await writeSnippets(transaction, titleOrder, batch.map(resolveRecord));
    reportProgress(batch.length);
  }
  for (const batch of splitIntoWriteBatches(updatedRecords)) {
    await replaceSnippets(transaction, titleOrder, batch.map(resolveRecord));
    reportProgress(batch.length);
  }
  await mergeCollections(transaction, records.collections);
  return outcome;
}
