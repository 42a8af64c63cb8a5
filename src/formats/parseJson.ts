import { type Node, type ParseError, type ParseOptions, parseTree } from 'jsonc-parser/lib/esm/main.js';
import { FileRefusedError } from './fileProblem';

// jsonc-parser is far slower than JSON.parse, so it locates an error only in the start of a large file.
const MAX_DIAGNOSED_LENGTH = 1_000_000;

function createTruncationError(): FileRefusedError {
  return new FileRefusedError({ code: 'truncated', params: {} });
}

function createSyntaxError(text: string, { offset, length }: ParseError): FileRefusedError {
  const isAtEnd = offset + length >= text.trimEnd().length;
  if (isAtEnd && /^\s*[[{]/.test(text) && !/^[}\]]/.test(text.charAt(offset))) {
    return createTruncationError();
  }
  const lineNumber = text.slice(0, offset).split('\n').length;
  return new FileRefusedError({ code: 'syntaxError', params: { syntax: 'JSON', lineNumber } });
}

function parseTreeOrRefuse(text: string, options: ParseOptions): Node | undefined {
  const errors: ParseError[] = [];
  let tree: Node | undefined;
  try {
    tree = parseTree(text, errors, options);
  } catch {
    // The parser is recursive, so thousands of unclosed brackets overflow the stack.
    throw createTruncationError();
  }
  if (errors.length > 0) {
    throw createSyntaxError(text, errors[0]);
  }
  return tree;
}

/** Accepts comments and trailing commas. Unlike a parsed object, the tree keeps every duplicate key. */
export function parseJsoncTree(text: string): Node | undefined {
  return parseTreeOrRefuse(text, { allowTrailingComma: true, allowEmptyContent: true });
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
