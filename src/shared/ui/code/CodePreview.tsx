import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { MAX_PREVIEW_LINE_LENGTH } from '../../../domain/snippet';
import { useCodeFont } from '../../theme/codeFont';
import { colors, spacing } from '../../theme/tokens';
import { CODE_PADDING, CodeLine } from './CodeLine';
import { joinTokens, tokenizeForDisplay } from './tokenizeForDisplay';

/** A cut line is one unit shorter than the limit where the cut would have split a surrogate pair. */
const MIN_CUT_LINE_LENGTH = MAX_PREVIEW_LINE_LENGTH - 1;

interface CodePreviewProps {
  code: string;
  language: string;
  /** An upper bound for the visible width. Text beyond it is not rendered. */
  maxWidth: number;
  hasLineNumbers?: boolean;
  isCompact?: boolean;
  /** Reserves the height of this many lines. */
  minLineCount?: number;
}

/** A few highlighted lines, clipped at the right edge. Every line is mounted, so the caller bounds `code`. */
export const CodePreview = memo(function CodePreviewView({
  code,
  language,
  maxWidth,
  hasLineNumbers,
  isCompact,
  minLineCount = 1,
}: CodePreviewProps): ReactElement {
  const font = useCodeFont(isCompact);
  const lines = useMemo(() => tokenizeForDisplay(code, language).tokensByLine, [code, language]);

  return (
    <View style={[styles.preview, { minHeight: minLineCount * font.lineHeight + 2 * CODE_PADDING }]}>
      {lines.map((tokens, index) => (
        <View key={index}>
          <CodeLine
            tokens={tokens}
            font={font}
            gutterText={String(index + 1)}
            gutterColumnCount={hasLineNumbers ? 2 : 0}
            maxColumnCount={Math.ceil(maxWidth / font.columnWidth)}
          />
          {joinTokens(tokens).length >= MIN_CUT_LINE_LENGTH && (
            <Text allowFontScaling={false} style={[font.textStyle, styles.cutMark]}>
              …
            </Text>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { paddingVertical: CODE_PADDING, backgroundColor: colors.editorBackground, overflow: 'hidden' },
  cutMark: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: spacing.xs,
    color: colors.secondaryForeground,
    backgroundColor: colors.controlBackground,
  },
});
