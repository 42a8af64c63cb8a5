export { detectLanguage } from './detectLanguage';
export {
  findLanguageKey,
  findLanguageKeyByFileName,
  getLanguage,
  PLAIN_TEXT_KEY,
  searchLanguages,
  type LanguageKey,
} from './registry';
export { tokenizeLines } from './tokenizeLines';
export type { LanguageInfo, Token, TokenType } from './types';
