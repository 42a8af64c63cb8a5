/** Tests a sticky `pattern` at `offset`. After a match, `pattern.lastIndex` is its end offset. */
export function matchesAt(pattern: RegExp, code: string, offset: number): boolean {
  pattern.lastIndex = offset;
  return pattern.test(code);
}
