import * as languages from './languages';
import { plaintext } from './languages/plaintext';
import type { Grammar, LanguageDefinition, LanguageInfo } from './types';

export type LanguageKey = keyof typeof languages;
type Language = LanguageDefinition<LanguageKey>;

export const PLAIN_TEXT_KEY = 'plaintext';
export const LANGUAGES: Language[] = Object.values(languages);

const LANGUAGES_BY_KEY = new Map<string, Language>(LANGUAGES.map(language => [language.key, language]));
const LANGUAGES_BY_NAME = new Map(
  LANGUAGES.flatMap(language => listNames(language).map(name => [name, language] as const)),
);

function toLanguageInfo({ key, name, color }: Language): LanguageInfo {
  return { key, name, color };
}

function listNames(language: Language): string[] {
  return [language.key, language.name.toLowerCase(), ...(language.aliases ?? [])];
}

/** An unknown `languageKey` is its own display name, with the color of plain text. */
export function getLanguage(languageKey: string): LanguageInfo {
  const language = LANGUAGES_BY_KEY.get(languageKey);
  return language ? toLanguageInfo(language) : { key: languageKey, name: languageKey, color: plaintext.color };
}

export function getGrammar(languageKey: string): Grammar {
  return (LANGUAGES_BY_KEY.get(languageKey) ?? plaintext).grammar;
}

export function findLanguage(nameOrAlias: string): Language | undefined {
  return LANGUAGES_BY_NAME.get(nameOrAlias.trim().toLowerCase());
}

/** Matches a key, display name or alias, ignoring case. */
export function findLanguageKey(nameOrAlias: string): LanguageKey | null {
  return findLanguage(nameOrAlias)?.key ?? null;
}

/** Matches the whole base name, then the extension, then the name without its extension ("Dockerfile.dev"). */
export function findLanguageKeyByFileName(fileName: string): LanguageKey | null {
  const baseName = fileName.trim().toLowerCase().split(/[/\\]/).pop() ?? '';
  const dotIndex = baseName.lastIndexOf('.');
  const stem = dotIndex < 0 ? baseName : baseName.slice(0, dotIndex);
  const extension = baseName.slice(stem.length + 1);
  const language =
    LANGUAGES.find(({ fileNames }) => fileNames?.includes(baseName)) ??
    LANGUAGES.find(({ extensions }) => extensions.includes(extension)) ??
    LANGUAGES.find(({ fileNames }) => fileNames?.includes(stem));
  return language?.key ?? null;
}

/** Returns 0 for the best kind of match, and -1 when `term` does not match. */
function rankMatch(language: Language, term: string): number {
  const names = listNames(language);
  return [
    names.includes(term),
    language.name.toLowerCase().startsWith(term),
    language.extensions.includes(term.replace(/^\./, '')),
    names.some(name => name.startsWith(term)),
    language.name.toLowerCase().includes(term),
  ].indexOf(true);
}

function compareNames(left: Language, right: Language): number {
  return left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1;
}

/** Lists the best matches first. An empty `query` lists Plain text, then every language by name. */
export function searchLanguages(query: string): LanguageInfo[] {
  const term = query.trim().toLowerCase();
  return LANGUAGES.map(language => ({
    language,
    rank: term === '' && language.key === PLAIN_TEXT_KEY ? 0 : rankMatch(language, term),
  }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank || compareNames(left.language, right.language))
    .map(({ language }) => toLanguageInfo(language));
}
