import type { SnippetCounts } from '../../../../data/repository';

/** `snippetIndex` is a position in the whole list. For a heading, it is that of the section's first snippet. */
export type ListEntry =
  | { type: 'snippet'; snippetIndex: number }
  | { type: 'heading'; snippetIndex: number; isPinned: boolean; snippetCount: number };

/** Returns the entries of the first `snippetCount` snippets, with a heading before each section. */
export function buildListEntries({ totalCount, pinnedCount }: SnippetCounts, snippetCount: number): ListEntry[] {
  const entries: ListEntry[] = [];
  for (let snippetIndex = 0; snippetIndex < Math.min(snippetCount, totalCount); snippetIndex++) {
    if (snippetIndex === pinnedCount) {
      entries.push({ type: 'heading', snippetIndex, isPinned: false, snippetCount: totalCount - pinnedCount });
    } else if (snippetIndex === 0) {
      entries.push({ type: 'heading', snippetIndex, isPinned: true, snippetCount: pinnedCount });
    }
    entries.push({ type: 'snippet', snippetIndex });
  }
  return entries;
}
