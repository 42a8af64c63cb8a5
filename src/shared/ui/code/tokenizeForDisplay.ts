import { findLanguageKey, PLAIN_TEXT_KEY, type Token, tokenizeLines } from '../../../syntax';

export const MAX_HIGHLIGHTED_LINE_COUNT = 5_000;

export interface DisplayTokens {
  tokensByLine: Token[][];
  /** True when the code is plain only because it has more than `MAX_HIGHLIGHTED_LINE_COUNT` lines. */
  isHighlightSkipped: boolean;
}

/** A final line break ends the last line, so it adds no empty line. */
function removeFinalLineBreak(code: string): string {
  return code.endsWith('\n') ? code.slice(0, -1) : code;
}

export function joinTokens(tokens: Token[]): string {
  return tokens.map(token => token.text).join('');
}

export function countLines(code: string): number {
  return removeFinalLineBreak(code).split('\n').length;
}

export function tokenizeForDisplay(code: string, language: string, isHighlightForced: boolean = false): DisplayTokens {
  const hasRules = language !== PLAIN_TEXT_KEY && findLanguageKey(language) === language;
  const isHighlightSkipped = hasRules && !isHighlightForced && countLines(code) > MAX_HIGHLIGHTED_LINE_COUNT;
  const tokensByLine = tokenizeLines(removeFinalLineBreak(code), isHighlightSkipped ? PLAIN_TEXT_KEY : language);
  return { tokensByLine, isHighlightSkipped };
}
