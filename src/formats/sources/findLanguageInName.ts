import { findLanguageKey, type LanguageKey } from '../../syntax';

/** Finds the language in a name such as `python.json`, `my-rust (1).code-snippets` or `source.go`. */
export function findLanguageInName(name: string): LanguageKey | null {
  const [stem] = name.split(/\.(?:json|code-snippets)/i);
  // Words are tried with their hyphens first, so that `objective-c` is not read as `c`.
  const candidates = [...stem.split(/[\s.()]/), ...stem.split(/[\s.()_-]/)];
  return candidates.map(findLanguageKey).find(languageKey => languageKey !== null) ?? null;
}
