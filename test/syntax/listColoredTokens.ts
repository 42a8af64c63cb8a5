import { tokenizeLines } from '../../src/syntax';

/** Returns "type: text" for each token other than plain text and punctuation, without surrounding whitespace. */
export function listColoredTokens(code: string, languageKey: string): string[] {
  return tokenizeLines(code, languageKey)
    .flat()
    .filter(({ text, type }) => type !== 'plain' && type !== 'punctuation' && text.trim() !== '')
    .map(({ text, type }) => `${type}: ${text.trim()}`);
}
