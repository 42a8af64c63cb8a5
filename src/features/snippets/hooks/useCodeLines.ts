import { useMemo } from 'react';
import { findMatchRanges } from '../../../domain/searchText';
import type { Snippet } from '../../../domain/snippet';
import type { CodeMatch } from '../../../shared/routes';
import { colors } from '../../../shared/theme/tokens';
import type { CodeLineContent } from '../../../shared/ui/code/CodeLine';
import { type DisplayTokens, joinTokens, tokenizeForDisplay } from '../../../shared/ui/code/tokenizeForDisplay';

interface CodeLines extends Pick<DisplayTokens, 'isHighlightSkipped'> {
  lines: CodeLineContent[];
}

function markMatch(line: CodeLineContent, searchTerms: string[]): CodeLineContent {
  const markedRanges = findMatchRanges(joinTokens(line.tokens), searchTerms);
  // An edit after the search may have moved the match to another line.
  return markedRanges.length > 0 ? { ...line, markedRanges, backgroundColor: colors.matchLineBackground } : line;
}

/** The numbered, highlighted lines of a snippet, with the line of a search match marked. */
export function useCodeLines({ code, language }: Snippet, isHighlightForced: boolean, match?: CodeMatch): CodeLines {
  return useMemo(() => {
    const { tokensByLine, isHighlightSkipped } = tokenizeForDisplay(code, language, isHighlightForced);
    const lines = tokensByLine.map((tokens, index) => {
      const line = { tokens, gutterText: String(index + 1) };
      return match?.lineNumber === index + 1 ? markMatch(line, match.searchTerms) : line;
    });
    return { lines, isHighlightSkipped };
  }, [code, isHighlightForced, language, match]);
}
