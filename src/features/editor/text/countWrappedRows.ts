/** Estimates the rows that `text` takes at a width of `columnCount`. It reads at most `maxRowCount` lines. */
export function countWrappedRows(text: string, columnCount: number, maxRowCount: number): number {
  const rowCounts = text.split('\n', maxRowCount).map(line => Math.max(Math.ceil(line.length / columnCount), 1));
  const rowCount = rowCounts.reduce((sum, count) => sum + count, 0);
  return Math.min(rowCount, maxRowCount);
}
