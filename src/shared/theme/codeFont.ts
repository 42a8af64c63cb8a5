import { createContext, useContext, useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { DEFAULT_SETTINGS, MIN_FONT_SIZE } from '../../domain/settings';
import { fontFamilies, syntaxColors } from './tokens';

const LINE_HEIGHT_RATIO = 1.5;
/** JetBrains Mono advances 600 units in an em of 1,000. */
const COLUMN_WIDTH_RATIO = 0.6;
const COMPACT_SIZE_REDUCTION = 2;

export interface CodeFont {
  textStyle: TextStyle;
  lineHeight: number;
  columnWidth: number;
}

export const CodeFontSizeContext = createContext(DEFAULT_SETTINGS.fontSize);

/** Text in this font also needs `allowFontScaling={false}`: its size is a setting of its own. */
export function useCodeFont(isCompact: boolean = false): CodeFont {
  const regularSize = useContext(CodeFontSizeContext);
  const fontSize = isCompact ? Math.max(regularSize - COMPACT_SIZE_REDUCTION, MIN_FONT_SIZE) : regularSize;

  return useMemo(() => {
    const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
    return {
      textStyle: { fontFamily: fontFamilies.code, fontSize, lineHeight, color: syntaxColors.plain },
      lineHeight,
      columnWidth: fontSize * COLUMN_WIDTH_RATIO,
    };
  }, [fontSize]);
}
