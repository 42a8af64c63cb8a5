import { diffArrays } from 'diff/lib/diff/array.js';

/** Consecutive lines with the same status. */
export interface DiffBlock {
  status: 'unchanged' | 'removed' | 'added';
  lineCount: number;
}

export interface LineDiff {
  blocks: DiffBlock[];
  addedCount: number;
  removedCount: number;
}

/** A diff takes quadratic time in the number of changed lines. `timeout` is in milliseconds. */
export interface DiffLimits {
  maxEditLength: number;
  timeout: number;
}

function createLineDiff(blocks: DiffBlock[]): LineDiff {
  const countLines = (status: DiffBlock['status']): number =>
    blocks.reduce((count, block) => count + (block.status === status ? block.lineCount : 0), 0);
  return { blocks, addedCount: countLines('added'), removedCount: countLines('removed') };
}

/** A final line break in only one of the texts is compared as an empty last line, so that it shows as a change. */
function splitLines(oldCode: string, newCode: string): string[][] {
  const isFinalBreakShared = oldCode.endsWith('\n') && newCode.endsWith('\n');
  return [oldCode, newCode].map(code => (isFinalBreakShared ? code.slice(0, -1) : code).split('\n'));
}

/** Returns null when the comparison exceeds `limits`. */
export function compareLines(oldCode: string, newCode: string, limits: DiffLimits): LineDiff | null {
  const [oldLines, newLines] = splitLines(oldCode, newCode);
  const blocks = diffArrays(oldLines, newLines, limits)?.map(({ added, removed, count }): DiffBlock => {
    const changeStatus = added ? 'added' : 'removed';
    return { status: added || removed ? changeStatus : 'unchanged', lineCount: count };
  });
  return blocks ? createLineDiff(blocks) : null;
}

function countEqualLeadingLines(left: string[], right: string[]): number {
  const index = left.findIndex((line, lineIndex) => line !== right[lineIndex]);
  return index < 0 ? left.length : index;
}

/** Takes linear time: everything from the first changed line to the last counts as replaced. */
export function compareLinesCoarsely(oldCode: string, newCode: string): LineDiff {
  const [oldLines, newLines] = splitLines(oldCode, newCode);
  const prefixCount = countEqualLeadingLines(oldLines, newLines);
  const oldRest = oldLines.slice(prefixCount).reverse();
  const newRest = newLines.slice(prefixCount).reverse();
  const suffixCount = countEqualLeadingLines(oldRest, newRest);

  return createLineDiff([
    { status: 'unchanged', lineCount: prefixCount },
    { status: 'removed', lineCount: oldRest.length - suffixCount },
    { status: 'added', lineCount: newRest.length - suffixCount },
    { status: 'unchanged', lineCount: suffixCount },
  ]);
}
