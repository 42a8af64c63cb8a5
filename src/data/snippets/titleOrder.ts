import type { StatementExecutor } from '../database';
import { BOUND_IDS, executeForIds } from '../statements';

interface TitleEntry {
  rowId: number;
  id: string;
  title: string;
}

type EntryComparator = (left: TitleEntry, right: TitleEntry) => number;

interface SortedTitles {
  locale: string;
  compareEntries: EntryComparator;
  entries: TitleEntry[];
  /** The snippets written or deleted since `entries` was last brought up to date. */
  staleIds: Set<string>;
}

const SELECT_ENTRIES = 'SELECT row_id AS rowId, id, title FROM snippet';

function createComparator(locale: string): EntryComparator {
  const collator = new Intl.Collator(locale, { sensitivity: 'accent', numeric: true });
  return (left, right) => collator.compare(left.title, right.title) || (left.id < right.id ? -1 : 1);
}

function findInsertionIndex(entries: TitleEntry[], entry: TitleEntry, compareEntries: EntryComparator): number {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareEntries(entries[middleIndex], entry) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

function insertEntries(entries: TitleEntry[], newEntries: TitleEntry[], compareEntries: EntryComparator): TitleEntry[] {
  const segments: TitleEntry[][] = [];
  let startIndex = 0;
  for (const entry of newEntries.sort(compareEntries)) {
    const insertionIndex = findInsertionIndex(entries, entry, compareEntries);
    segments.push(entries.slice(startIndex, insertionIndex), [entry]);
    startIndex = insertionIndex;
  }
  return segments.flat().concat(entries.slice(startIndex));
}

/**
 * Caches the order of all titles, since SQLite has no locale-aware collation and each `Intl.Collator` comparison is a
 * native call on Android. A write only marks ids as stale and the next read takes their titles from the database, so a
 * rolled-back write cannot corrupt the order. Call every method inside a transaction.
 */
export class TitleOrder {
  private cache: SortedTitles | null = null;

  invalidateSnippets(snippetIds: string[]): void {
    snippetIds.forEach(snippetId => this.cache?.staleIds.add(snippetId));
  }

  invalidateAll(): void {
    this.cache = null;
  }

  async readEntries(transaction: StatementExecutor, locale: string): Promise<TitleEntry[]> {
    if (this.cache?.locale !== locale) {
      const compareEntries = createComparator(locale);
      const entries = await transaction.executeStatement<TitleEntry>(SELECT_ENTRIES);
      this.cache = { locale, compareEntries, entries: entries.sort(compareEntries), staleIds: new Set() };
    }
    const cache = this.cache;
    if (cache.staleIds.size > 0) {
      const sql = `${SELECT_ENTRIES} WHERE id IN ${BOUND_IDS}`;
      const newEntries = await executeForIds<TitleEntry>(transaction, sql, [...cache.staleIds]);
      const unchangedEntries = cache.entries.filter(entry => !cache.staleIds.has(entry.id));
      cache.entries = insertEntries(unchangedEntries, newEntries, cache.compareEntries);
      cache.staleIds.clear();
    }
    return cache.entries;
  }
}
