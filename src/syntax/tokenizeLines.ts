import { getGrammar } from './registry';
import { createLineWriter } from './tokenizer/lineWriter';
import { scanCode } from './tokenizer/scanCode';
import type { Token } from './types';

/** Splits at "\n". Each line's tokens concatenate to that line's text. An unknown `languageKey` gives plain text. */
export function tokenizeLines(code: string, languageKey: string): Token[][] {
  const { writeSpan, finishLines } = createLineWriter(code);
  const grammar = getGrammar(languageKey);
  if (grammar.rules.length > 0) {
    scanCode(code, grammar, writeSpan);
  }
  return finishLines();
}
