import { useMemo } from 'react';
import type { Snippet, SnippetVersion } from '../../../domain/snippet';
import { colors } from '../../../shared/theme/tokens';
import type { CodeLineContent } from '../../../shared/ui/code/CodeLine';
import { tokenizeForDisplay } from '../../../shared/ui/code/tokenizeForDisplay';
import type { Token } from '../../../syntax';
import { compareLines, compareLinesCoarsely, type DiffBlock, type DiffLimits, type LineDiff } from '../lineDiff';

const DIFF_LIMITS: DiffLimits = { maxEditLength: 2_000, timeout: 300 };
const LINE_MARKS: Record<DiffBlock['status'], Omit<CodeLineContent, 'tokens'>> = {
  unchanged: {},
  removed: { gutterText: '−', backgroundColor: colors.removedLineBackground },
  added: { gutterText: '+', backgroundColor: colors.addedLineBackground },
};

interface VersionDiff extends LineDiff {
  lines: CodeLineContent[];
  /** True when an exact comparison exceeded its limits. */
  isCoarse: boolean;
}

/** Each text is tokenized whole, so a changed line inside a block comment or a string keeps its color. */
function mergeLines(blocks: DiffBlock[], oldLines: Token[][], newLines: Token[][]): CodeLineContent[] {
  const lines: CodeLineContent[] = [];
  let oldIndex = 0;
  let newIndex = 0;

  for (const { status, lineCount } of blocks) {
    for (let offset = 0; offset < lineCount; offset++) {
      const tokens = status === 'removed' ? oldLines.at(oldIndex + offset) : newLines.at(newIndex + offset);
      // The empty line after a final line break has no tokens.
      lines.push({ ...LINE_MARKS[status], tokens: tokens ?? [] });
    }
    oldIndex += status === 'added' ? 0 : lineCount;
    newIndex += status === 'removed' ? 0 : lineCount;
  }
  return lines;
}

/** The highlighted changes from `version` to the snippet's current code. */
export function useVersionDiff(version: SnippetVersion, { code, language }: Snippet): VersionDiff {
  return useMemo(() => {
    const exactDiff = compareLines(version.code, code, DIFF_LIMITS);
    const diff = exactDiff ?? compareLinesCoarsely(version.code, code);
    const oldLines = tokenizeForDisplay(version.code, language).tokensByLine;
    const newLines = tokenizeForDisplay(code, language).tokensByLine;
    return { ...diff, lines: mergeLines(diff.blocks, oldLines, newLines), isCoarse: exactDiff === null };
  }, [code, language, version.code]);
}
