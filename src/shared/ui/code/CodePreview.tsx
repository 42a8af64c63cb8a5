import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCodeFont } from '../../theme/codeFont';
import { colors } from '../../theme/tokens';
import { CODE_PADDING, CodeLine } from './CodeLine';
import { tokenizeForDisplay } from './tokenizeForDisplay';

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
        <CodeLine
          key={index}
          tokens={tokens}
          font={font}
          gutterText={String(index + 1)}
          gutterColumnCount={hasLineNumbers ? 2 : 0}
          maxColumnCount={Math.ceil(maxWidth / font.columnWidth)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: { paddingVertical: CODE_PADDING, backgroundColor: colors.editorBackground, overflow: 'hidden' },
});
