import type { TextRange } from './search';

export interface Placeholder {
  name: string;
  /** Null for `{{name}}`. `{{name=}}` has the empty string as its default. */
  defaultValue: string | null;
}

interface FilledCode {
  text: string;
  /** The range in `text` of each inserted value, in order. */
  valueRanges: TextRange[];
}

// A name cannot start with a digit, so the C initializer `{{0}}` is code.
// Neither part can hold a brace, so a failed match never scans past the start of the next one.
const PLACEHOLDER_PATTERN = /\{\{([\p{L}_][\p{L}\p{M}\p{Nd}_.-]{0,63})(?:=([^{}\r\n]*))?\}\}/gu;

/** Lists each name once, in order of first use, with the first default given for it. */
export function findPlaceholders(code: string): Placeholder[] {
  const defaultsByName = new Map<string, string | null>();
  for (const [, name, defaultValue] of code.matchAll(PLACEHOLDER_PATTERN)) {
    defaultsByName.set(name, defaultsByName.get(name) ?? defaultValue ?? null);
  }
  return Array.from(defaultsByName, ([name, defaultValue]) => ({ name, defaultValue }));
}

/** Inserts each value literally. A missing or empty value gives the default, else the name. */
export function fillPlaceholders(code: string, valuesByName: ReadonlyMap<string, string>): FilledCode {
  const defaultsByName = new Map(findPlaceholders(code).map(({ name, defaultValue }) => [name, defaultValue]));
  const valueRanges: TextRange[] = [];
  let lengthChange = 0;

  const text = code.replace(PLACEHOLDER_PATTERN, (match: string, name: string, _default: string, offset: number) => {
    const value = valuesByName.get(name) || (defaultsByName.get(name) ?? name);
    const start = offset + lengthChange;
    valueRanges.push({ start, end: start + value.length });
    lengthChange += value.length - match.length;
    return value;
  });
  return { text, valueRanges };
}

/** Returns null when the syntax cannot express `name` or `defaultValue`. */
export function formatPlaceholder({ name, defaultValue }: Placeholder): string | null {
  const text = defaultValue === null ? `{{${name}}}` : `{{${name}=${defaultValue}}}`;
  const [parsed] = findPlaceholders(text);
  return parsed?.name === name && parsed.defaultValue === defaultValue ? text : null;
}
