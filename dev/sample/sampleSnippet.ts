import type { LanguageKey } from '../../src/syntax';

export interface SampleSnippet {
  title: string;
  description: string;
  language: LanguageKey;
  category: string | null;
  tags: string[];
  code: string;
  copyCount: number;
  /** The time since the last edit. */
  ageInHours: number;
  isFavorite?: boolean;
  isPinned?: boolean;
  /** Newest first. */
  versions?: { code: string; ageInHours: number }[];
}
