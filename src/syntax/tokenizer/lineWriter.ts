import type { Token, TokenType } from '../types';

/** Gives `type` to the text from the end of the previous span to `endOffset`. */
export type SpanWriter = (type: TokenType, endOffset: number) => void;

interface LineWriter {
  writeSpan: SpanWriter;
  /** Writes the rest of the code as plain text, and returns every line. */
  finishLines: () => Token[][];
}

/** Cuts `code` into lines of tokens. Adjacent spans of one type become one token, since each is a native view. */
export function createLineWriter(code: string): LineWriter {
  const lines: Token[][] = [];
  let line: Token[] = [];
  let lineEndOffset = findLineEnd(0);
  let pendingType: TokenType = 'plain';
  let pendingStartOffset = 0;
  let pendingEndOffset = 0;

  function findLineEnd(startOffset: number): number {
    const newlineOffset = code.indexOf('\n', startOffset);
    return newlineOffset < 0 ? code.length : newlineOffset;
  }

  function flushLine(): void {
    if (pendingStartOffset < lineEndOffset) {
      const text = code.slice(pendingStartOffset, lineEndOffset);
      const lastToken = line.length > 0 ? line[line.length - 1] : undefined;
      if (lastToken && text.trim() === '') {
        lastToken.text += text;
      } else {
        line.push({ text, type: pendingType });
      }
    }
    lines.push(line);
    line = [];
    pendingStartOffset = lineEndOffset + 1;
    lineEndOffset = findLineEnd(pendingStartOffset);
  }

  function writeSpan(type: TokenType, endOffset: number): void {
    if (type !== pendingType && endOffset > pendingEndOffset) {
      while (lineEndOffset < pendingEndOffset) {
        flushLine();
      }
      if (pendingStartOffset < pendingEndOffset) {
        line.push({ text: code.slice(pendingStartOffset, pendingEndOffset), type: pendingType });
      }
      pendingType = type;
      pendingStartOffset = pendingEndOffset;
    }
    pendingEndOffset = endOffset;
  }

  function finishLines(): Token[][] {
    writeSpan('plain', code.length);
    while (pendingStartOffset <= code.length) {
      flushLine();
    }
    return lines;
  }

  return { writeSpan, finishLines };
}
