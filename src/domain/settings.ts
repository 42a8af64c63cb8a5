export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 24;

/** The accent presets, which are also the collection colors. */
export const ACCENT_COLORS = [
  '#58a6ff',
  '#4fd1c5',
  '#7cd992',
  '#f2cc60',
  '#f6a66f',
  '#ff8f87',
  '#f78fc4',
  '#bc9cff',
] as const;
export const VIEW_MODES = ['grid', 'list'] as const;
export const SORT_MODES = ['recent', 'title', 'copies'] as const;
export const LOCALE_SETTINGS = ['system', 'en', 'zh'] as const;

export type AccentColor = (typeof ACCENT_COLORS)[number];
export type ViewMode = (typeof VIEW_MODES)[number];
export type SortMode = (typeof SORT_MODES)[number];
export type LocaleSetting = (typeof LOCALE_SETTINGS)[number];

/** The user's preferences. A backup carries them. */
export interface Settings {
  fontSize: number;
  accentColor: AccentColor;
  viewMode: ViewMode;
  sortMode: SortMode;
  locale: LocaleSetting;
}

export const DEFAULT_SETTINGS: Settings = {
  fontSize: 13,
  accentColor: '#58a6ff',
  viewMode: 'grid',
  sortMode: 'recent',
  locale: 'system',
};
