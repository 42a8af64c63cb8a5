import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { useAccent } from '../../../shared/theme/accent';
import { colors, CONTENT_PADDING, fontFamilies, spacing, syntaxColors } from '../../../shared/theme/tokens';
import { Card } from '../../../shared/ui/Card';
import { ColorDot } from '../../../shared/ui/ColorDot';

/** A decorative editor window with the caret on its last line. */
export function EditorIllustration(): ReactElement {
  const accent = useAccent();
  const lines = useMessages().library.emptyIllustrationCode.split('\n');

  return (
    <Card aria-hidden style={styles.window}>
      <View style={styles.titleBar}>
        <ColorDot color={colors.outline} size={8} />
        <ColorDot color={colors.outline} size={8} />
        <ColorDot color={colors.outline} size={8} />
      </View>
      <View style={styles.editor}>
        {lines.map((line, index) => (
          <View key={index} style={styles.line}>
            <Text allowFontScaling={false} style={[styles.code, styles.lineNumber]}>
              {index + 1}
            </Text>
            <Text allowFontScaling={false} style={styles.code}>
              {line}
            </Text>
            {index === lines.length - 1 && <View style={[styles.caret, { backgroundColor: accent.color }]} />}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  window: { width: 260 },
  titleBar: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: CONTENT_PADDING, paddingVertical: spacing.sm },
  editor: { padding: CONTENT_PADDING, paddingVertical: spacing.sm, backgroundColor: colors.editorBackground },
  line: { flexDirection: 'row', alignItems: 'center' },
  code: { fontFamily: fontFamilies.code, fontSize: 13, lineHeight: 20, color: syntaxColors.comment },
  lineNumber: { width: spacing.lg, color: colors.lineNumber },
  caret: { width: 2, height: 16 },
});
