import { Scanner } from './scanner';

// Bounds the lookahead for a transform that never ends, which keeps parsing a body linear in time.
const MAX_TRANSFORM_LENGTH = 500;

// A pattern from a file runs only within these bounds, which rule out catastrophic backtracking.
const MAX_INPUT_LENGTH = 40;
const MAX_REPETITION_COUNT = 3;
const MAX_BRANCH_COUNT = 5;
const UNBOUNDED_CONSTRUCT = /\)[*+{]|\{\d{3}/;

const PATTERN_SECTION = /\/((?:\\\/|\\(?!\/)|[^\\/])*)\//y;
const FLAGS_SECTION = /\/([a-z]*)\}/y;
const FORMAT_TEXT = /\\([\\/])|[^/]/y;
const GROUP_REFERENCE = /\$(\d+)|\$\{(\d+)(?::\/([A-Za-z_]\w*))?\}/y;
const ONE_BRANCH_CONDITION = /\$\{(\d+):([+-]|(?![/+?-]))((?:\\[$}\\]|[^\\}])+)\}/y;
const TWO_BRANCH_CONDITION = /\$\{(\d+):\?((?:\\[$}\\]|[^\\:])+):((?:\\[$}\\]|[^\\}])+)\}/y;

interface GroupReference {
  groupIndex: number;
  caseName?: string;
  ifText?: string;
  elseText?: string;
}

type FormatPart = string | GroupReference;

/** The `/pattern/format/flags` of a marker such as `${1/(.*)/${1:/upcase}/}`. */
export interface Transform {
  pattern: RegExp;
  format: FormatPart[];
}

function unescapeText(text: string): string {
  return text.replace(/\\([$}\\])/g, '$1');
}

function parseFormatPart(scanner: Scanner): FormatPart | null {
  const reference = scanner.accept(GROUP_REFERENCE);
  if (reference) {
    return { groupIndex: Number(reference[1] ?? reference[2]), caseName: reference[3] };
  }
  const twoBranches = scanner.accept(TWO_BRANCH_CONDITION);
  if (twoBranches) {
    const [, groupIndex, ifText, elseText] = twoBranches;
    return { groupIndex: Number(groupIndex), ifText: unescapeText(ifText), elseText: unescapeText(elseText) };
  }
  const oneBranch = scanner.accept(ONE_BRANCH_CONDITION);
  if (oneBranch) {
    const [, groupIndex, sign, text] = oneBranch;
    return { groupIndex: Number(groupIndex), [sign === '+' ? 'ifText' : 'elseText']: unescapeText(text) };
  }
  const text = scanner.accept(FORMAT_TEXT);
  return text && (text[1] ?? text[0]);
}

function compilePattern(source: string, flags: string): RegExp | null {
  try {
    return new RegExp(source.replaceAll('\\/', '/'), flags);
  } catch {
    return null;
  }
}

/** Parses a transform and the closing brace of its marker. Returns null, without advancing, when it is malformed. */
export function parseTransform(bodyScanner: Scanner): Transform | null {
  const scanner = new Scanner(bodyScanner.text.slice(bodyScanner.offset, bodyScanner.offset + MAX_TRANSFORM_LENGTH));
  const patternMatch = scanner.accept(PATTERN_SECTION);
  if (!patternMatch) {
    return null;
  }
  const format: FormatPart[] = [];
  for (let part = parseFormatPart(scanner); part !== null; part = parseFormatPart(scanner)) {
    format.push(part);
  }
  const flagsMatch = scanner.accept(FLAGS_SECTION);
  const pattern = flagsMatch && compilePattern(patternMatch[1], flagsMatch[1]);
  if (!pattern) {
    return null;
  }
  bodyScanner.offset += scanner.offset;
  return { pattern, format };
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function toPascalCase(text: string): string {
  return (
    text
      .match(/[a-z0-9]+/gi)
      ?.map(capitalizeText)
      .join('') ?? text
  );
}

const CASE_CONVERTERS = new Map<string | undefined, (text: string) => string>([
  ['upcase', text => text.toUpperCase()],
  ['downcase', text => text.toLowerCase()],
  ['capitalize', capitalizeText],
  ['pascalcase', toPascalCase],
  ['camelcase', text => toPascalCase(text).replace(/^[A-Z]/, letter => letter.toLowerCase())],
]);

function formatMatch(format: FormatPart[], groups: (string | undefined)[]): string {
  const formatReference = ({ groupIndex, caseName, ifText, elseText }: GroupReference): string => {
    const text = groups[groupIndex] ?? '';
    return CASE_CONVERTERS.get(caseName)?.(text) ?? (text === '' ? elseText : ifText) ?? text;
  };
  return format.map(part => (typeof part === 'string' ? part : formatReference(part))).join('');
}

function canRunQuickly({ source }: RegExp, input: string): boolean {
  const operators = source.replace(/\\.|\(\?/g, '_');
  return (
    input.length <= MAX_INPUT_LENGTH &&
    !UNBOUNDED_CONSTRUCT.test(operators) &&
    (operators.match(/[*+{]/g) ?? []).length <= MAX_REPETITION_COUNT &&
    (operators.match(/[?|]/g) ?? []).length <= MAX_BRANCH_COUNT
  );
}

/** Returns null when running the pattern on `input` could take too long. */
export function applyTransform({ pattern, format }: Transform, input: string): string | null {
  if (!canRunQuickly(pattern, input)) {
    return null;
  }
  if (input.search(pattern) < 0) {
    const hasElseBranch = format.some(part => typeof part !== 'string' && part.elseText !== undefined);
    return hasElseBranch ? formatMatch(format, []) : input;
  }
  return input.replace(pattern, (...replacerArguments) => {
    // The match and its groups precede the offset, which is the only number.
    const offsetIndex = replacerArguments.findIndex(argument => typeof argument === 'number');
    return formatMatch(format, replacerArguments.slice(0, offsetIndex));
  });
}
