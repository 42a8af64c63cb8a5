import type { SnippetRecord } from '../../domain/libraryRecords';
import { splitIntoBatches, type BatchLimits } from '../statements';

/** Bounds the memory of one step of a long operation, and the time for which it occupies the JavaScript thread. */
export const SNIPPET_BATCH_LIMITS: BatchLimits = { maxCount: 500, maxLength: 500_000 };

/** A whole snippet that refers to this database's tags and category by id. */
export interface StoredSnippet extends Omit<SnippetRecord, 'category' | 'tags'> {
  categoryId: string | null;
  tagIds: string[];
  createdAt: number;
  updatedAt: number;
}

export interface Membership {
  collectionId: string;
  snippetId: string;
  addedAt: number;
}

export function splitIntoWriteBatches<Item extends SnippetRecord | StoredSnippet>(snippets: Item[]): Item[][] {
  return splitIntoBatches(snippets, SNIPPET_BATCH_LIMITS, ({ code, description }) => code.length + description.length);
}
