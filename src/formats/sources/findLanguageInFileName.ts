import { findLanguageKey, type LanguageKey } from '../../syntax';

/** Finds the language that a snippet file is named after, as in `python.json` or `my-rust (1).code-snippets`. */
export function findLanguageInFileName(fileName: string): LanguageKey | null {
  const stem = fileName.replace(/\.(json|code-snippets).*$/i, '');
  const candidates = [...stem.split(/[\s.()]/), ...stem.split(/[\s.()_-]/)];
  return candidates.map(findLanguageKey).find(languageKey => languageKey !== null) ?? null;
}
