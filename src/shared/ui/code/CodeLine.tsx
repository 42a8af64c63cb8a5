import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import type { TextRange } from '../../../domain/search';
import { useMessages } from '../../../i18n/useMessages';
import type { Token } from '../../../syntax';
import type { CodeFont } from '../../theme/codeFont';
import { colors, spacing, syntaxColors } from '../../theme/tokens';
import { buildDisplayLine, countColumns, type SpanType } from './displayLine';

export const CODE_PADDING = spacing.sm;
const GUTTER_GAP = 12;
/** Android rounds each glyph's advance to whole pixels, so a line can be wider than its computed width. */
const WIDTH_TOLERANCE = 1.06;

export interface CodeLineContent {
  tokens: Token[];
  /** A line number or a diff sign. */
  gutterText?: string;
  /** Offsets within the line, sorted and not overlapping. */
  markedRanges?: TextRange[];
  backgroundColor?: string;
}

interface CodeLineProps extends CodeLineContent {
  font: CodeFont;
  gutterColumnCount: number;
  maxColumnCount: number;
  isWrapped?: boolean;
  /** Ends a cut line with the number of omitted characters. */
  hasOmissionNote?: boolean;
}

function getTextWidth(columnCount: number, font: CodeFont): number {
  return Math.ceil(columnCount * font.columnWidth * WIDTH_TOLERANCE) + 1;
}

export function getLineWidth(gutterColumnCount: number, columnCount: number, font: CodeFont): number {
  return 2 * CODE_PADDING + getTextWidth(gutterColumnCount, font) + GUTTER_GAP + getTextWidth(columnCount, font);
}

function getSpanStyle(type: SpanType): TextStyle {
  return type === 'marked' ? styles.marked : tokenStyles[type];
}

export const CodeLine = memo(function CodeLineView({
  tokens,
  gutterText,
  markedRanges,
  backgroundColor,
  font,
  gutterColumnCount,
  maxColumnCount,
  isWrapped,
  hasOmissionNote,
}: CodeLineProps): ReactElement {
  const messages = useMessages();
  const { spans, columnCount, omittedCount } = buildDisplayLine(tokens, maxColumnCount, markedRanges);
  const omissionNote = hasOmissionNote && omittedCount > 0 ? messages.common.omittedCharacters(omittedCount) : '';
  // An explicit width prevents wrapping. `numberOfLines` would drop the last visible word on Android.
  const unwrappedSize = {
    width: getTextWidth(columnCount + countColumns(omissionNote), font),
    height: font.lineHeight,
  };
  const gutterStyle = {
    width: getTextWidth(gutterColumnCount, font),
    color: backgroundColor ? colors.foreground : colors.lineNumber,
  };

  return (
    <View style={[styles.line, { backgroundColor, minHeight: font.lineHeight }]}>
      {gutterColumnCount > 0 && (
        <Text allowFontScaling={false} style={[font.textStyle, styles.gutter, gutterStyle]}>
          {gutterText}
        </Text>
      )}
      <Text allowFontScaling={false} style={[font.textStyle, styles.code, isWrapped ? styles.wrapped : unwrappedSize]}>
        {spans.map(({ text, type }, index) =>
          type === 'plain' ? (
            text
          ) : (
            <Text key={index} style={getSpanStyle(type)}>
              {text}
            </Text>
          ),
        )}
        {omissionNote !== '' && <Text style={styles.omissionNote}>{omissionNote}</Text>}
      </Text>
    </View>
  );
});

const tokenStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(syntaxColors).map(([type, color]) => [type, { color }])),
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: GUTTER_GAP, paddingHorizontal: CODE_PADDING },
  gutter: { flexShrink: 0, textAlign: 'right', userSelect: 'none' },
  code: { flexShrink: 0, textAlign: 'left', writingDirection: 'ltr' },
  wrapped: { flexBasis: 0, flexGrow: 1, minWidth: 0 },
  marked: { color: colors.foreground, backgroundColor: colors.matchBackground },
  omissionNote: { color: colors.secondaryForeground, backgroundColor: colors.controlBackground },
});
