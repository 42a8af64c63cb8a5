import { getNodeValue, type Node, type ParseError, type ParseOptions, parseTree } from 'jsonc-parser/lib/esm/main.js';
import { createSyntaxError, FileRefusedError } from './fileProblem';
import type { Fields } from './parseFields';

// jsonc-parser is far slower than JSON.parse, so it locates an error only in the start of a large file.
const MAX_DIAGNOSED_LENGTH = 1_000_000;

function createTruncationError(): FileRefusedError {
  return new FileRefusedError({ code: 'truncated', params: {} });
}

function toRefusal(text: string, { offset, length }: ParseError): FileRefusedError {
  const isAtEnd = offset + length >= text.trimEnd().length;
  const startsAsJson = /^\s*[[{]/.test(text);
  const isAtClosingBracket = ['}', ']'].includes(text[offset]);
  if (startsAsJson && isAtEnd && !isAtClosingBracket) {
    return createTruncationError();
  }
  return createSyntaxError('JSON', text.slice(0, offset).split('\n').length);
}

/** jsonc-parser is recursive, so hundreds of nested brackets overflow the stack on Hermes. */
function refuseOnOverflow<Result>(runParser: () => Result): Result {
  try {
    return runParser();
  } catch {
    throw createTruncationError();
  }
}

function parseTreeOrRefuse(text: string, options: ParseOptions): Node | undefined {
  const errors: ParseError[] = [];
  const tree = refuseOnOverflow(() => parseTree(text, errors, options));
  if (errors.length > 0) {
    throw toRefusal(text, errors[0]);
  }
  return tree;
}

/** Accepts comments and trailing commas. Unlike a parsed object, the tree keeps every duplicate key. */
export function parseJsoncTree(text: string): Node | undefined {
  return parseTreeOrRefuse(text, { allowTrailingComma: true, allowEmptyContent: true });
}

export function getJsoncFields(objectNode: Node): Fields {
  return refuseOnOverflow(() => getNodeValue(objectNode));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError of Hermes has no position.
    parseTreeOrRefuse(text.slice(0, MAX_DIAGNOSED_LENGTH), { disallowComments: true });
    throw createTruncationError();
  }
}
