import { findLanguageKey, type LanguageKey } from './registry';

const SHEBANG = /^#!\S*\/(?:env +)?([a-z]+)/;

/** Returns null when the language is uncertain. */
export function detectLanguage(code: string): LanguageKey | null {
  return findLanguageKey(SHEBANG.exec(code.slice(0, 100))?.[1] ?? '');
}
