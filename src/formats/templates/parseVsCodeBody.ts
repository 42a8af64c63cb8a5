import { ItemFailedError } from '../readItem';
import { Scanner } from './scanner';
import { parseTransform, type Transform } from './vsCodeTransform';

const MAX_NESTING_DEPTH = 50;

const TEXT = /\\([$}\\])|[^$}\\]+|[$}\\]/y;
const SHORT_MARKER = /\$(\d+|[A-Za-z_]\w*)/y;
const MARKER_START = /\$\{(\d+|[A-Za-z_]\w*)/y;
const MARKER_END = /\}/y;
const DEFAULT_START = /:/y;
const CHOICE_LIST_START = /\|/y;
const CHOICE = /(?:\\[,|\\]?|[^,|\\]+)+/y;
const CHOICE_ESCAPE = /\\([,|\\])/g;
const CHOICE_SEPARATOR = /,/y;
const CHOICE_LIST_END = /\|\}/y;

/** A tabstop or a variable. */
export interface Marker {
  /** The index of a tabstop, or the name of a variable. */
  id: number | string;
  /** The default. For a list of choices, it is the first choice. */
  children: BodyNode[];
  hasMoreChoices?: boolean;
  transform?: Transform;
}

export type BodyNode = string | Marker;

export function assertWithinDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ItemFailedError({ code: 'bodyTooComplex', params: {} });
  }
}

function toMarkerId(idText: string): Marker['id'] {
  return /^\d/.test(idText) ? Number(idText) : idText;
}

function parseChoices(scanner: Scanner): string[] | null {
  const choices: string[] = [];
  do {
    const match = scanner.accept(CHOICE);
    if (!match) {
      return null;
    }
    choices.push(match[0].replace(CHOICE_ESCAPE, '$1'));
  } while (scanner.accept(CHOICE_SEPARATOR));
  return scanner.accept(CHOICE_LIST_END) ? choices : null;
}

/** Parses what follows `${id`. Returns null when that does not complete a marker. */
function parseMarkerTail(scanner: Scanner, idText: string, depth: number): BodyNode[] | null {
  const id = toMarkerId(idText);
  if (scanner.accept(MARKER_END)) {
    return [{ id, children: [] }];
  }
  if (scanner.accept(DEFAULT_START)) {
    const children = parseNodes(scanner, depth + 1);
    return scanner.accept(MARKER_END) ? [{ id, children }] : [`\${${idText}:`, ...children];
  }
  if (typeof id === 'number' && id > 0 && scanner.accept(CHOICE_LIST_START)) {
    const choices = parseChoices(scanner);
    return choices && [{ id, children: [choices[0]], hasMoreChoices: choices.length > 1 }];
  }
  const transform = parseTransform(scanner);
  return transform && [{ id, children: [], transform }];
}

function parseMarker(scanner: Scanner, depth: number): BodyNode[] | null {
  const shortMatch = scanner.accept(SHORT_MARKER);
  if (shortMatch) {
    return [{ id: toMarkerId(shortMatch[1]), children: [] }];
  }
  const startOffset = scanner.offset;
  const startMatch = scanner.accept(MARKER_START);
  const nodes = startMatch && parseMarkerTail(scanner, startMatch[1], depth);
  if (!nodes) {
    scanner.offset = startOffset;
  }
  return nodes;
}

function parseText(scanner: Scanner): string {
  const [text, escapedCharacter] = scanner.accept(TEXT) ?? [''];
  return escapedCharacter ?? text;
}

/** Parses up to the end of the text or, inside a marker, up to its closing brace. */
function parseNodes(scanner: Scanner, depth: number): BodyNode[] {
  assertWithinDepth(depth);
  const isInMarker = depth > 0;
  const nodeLists: BodyNode[][] = [];
  while (!scanner.isAtEnd() && !(isInMarker && scanner.peekCharacter() === '}')) {
    nodeLists.push(parseMarker(scanner, depth) ?? [parseText(scanner)]);
  }
  return nodeLists.flat();
}

/** Parses VS Code's snippet syntax. As in VS Code, a malformed marker is text. */
export function parseVsCodeBody(body: string): BodyNode[] {
  return parseNodes(new Scanner(body), 0);
}
