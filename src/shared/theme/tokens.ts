import type { TextStyle, ViewStyle } from 'react-native';
import type { TokenType } from '../../syntax';

export const colors = {
  background: '#0d1117',
  cardBackground: '#161b22',
  controlBackground: '#21262d',
  editorBackground: '#07111b',
  matchBackground: '#5e4b1d',
  matchLineBackground: '#1d1f1b',
  addedLineBackground: '#132619',
  removedLineBackground: '#31191b',
  scrim: '#03070cc7',
  separator: '#21262d',
  outline: '#30363d',
  dragHandle: '#484f58',
  foreground: '#f0f6fc',
  secondaryForeground: '#9da7b3',
  mutedForeground: '#8b949e',
  lineNumber: '#768390',
  onAccent: '#06101a',
  destructive: '#ff7b72',
  positive: '#57d364',
  favorite: '#f2cc60',
} as const;

export const syntaxColors: Record<TokenType, string> = {
  plain: '#d6deeb',
  keyword: '#ff7b72',
  string: '#a5d6ff',
  number: '#79c0ff',
  function: '#d2a8ff',
  type: '#ffa657',
  key: '#7ee787',
  comment: '#8b949e',
  punctuation: '#9da7b3',
  inserted: '#7ee787',
  deleted: '#ff7b72',
};

export const spacing = { xs: 6, sm: 10, md: 16, lg: 24, xl: 32 } as const;

/** The padding between the border of a card, row or field and its content. */
export const CONTENT_PADDING = 14;
export const MIN_TOUCH_SIZE = 48;
export const MAX_FORM_WIDTH = 640;

/** The font scale limit of bars and chips, whose labels cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.35;

export const corners = {
  excerpt: { borderRadius: 6, borderCurve: 'continuous' },
  control: { borderRadius: 8, borderCurve: 'continuous' },
  card: { borderRadius: 12, borderCurve: 'continuous' },
  sheet: { borderRadius: 16, borderCurve: 'continuous' },
  full: { borderRadius: 999 },
} as const satisfies Record<string, ViewStyle>;

export const outlineBorder = { borderWidth: 1, borderColor: colors.outline } as const satisfies ViewStyle;
export const floatingShadow = { boxShadow: '0 6px 18px #00000080' } as const satisfies ViewStyle;

export const typography = {
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 17 },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

/** Each name is both the font's file name, which Android uses, and its PostScript name, which iOS uses. */
export const fontFamilies = {
  code: 'JetBrainsMonoNL-Regular',
  outlineIcons: 'SnipwellSymbols-Outline',
  filledIcons: 'SnipwellSymbols-Filled',
} as const;
