import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../../domain/settings';
import { useMessages } from '../../../i18n/useMessages';
import { CodeFontSizeContext } from '../../../shared/theme/codeFont';
import { colors, CONTENT_PADDING, MAX_FORM_WIDTH, spacing } from '../../../shared/theme/tokens';
import { CodePreview } from '../../../shared/ui/code/CodePreview';
import { Text } from '../../../shared/ui/Text';
import { useFontSizePreview } from '../hooks/useFontSizePreview';
import { FontSizeSlider } from './FontSizeSlider';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function FontSizeControl(): ReactElement {
  const { settings } = useMessages();
  const { fontSize, previewFontSize, saveFontSize } = useFontSizePreview();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextSize = nativeEvent.actionName === 'increment' ? fontSize + 1 : fontSize - 1;
    if (nextSize >= MIN_FONT_SIZE && nextSize <= MAX_FONT_SIZE) {
      previewFontSize(nextSize);
    }
  }

  return (
    <View>
      {/* The native slider speaks its value as a percentage, so screen readers adjust this view instead. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={settings.fontSize}
        aria-valuetext={settings.fontSizeValue(fontSize)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.control}
      >
        <View style={styles.row}>
          <Text style={styles.label}>{settings.fontSize}</Text>
          <Text color={colors.secondaryForeground}>{settings.fontSizeValue(fontSize)}</Text>
        </View>
        <View aria-hidden style={styles.row}>
          <Text variant="caption" color={colors.secondaryForeground}>
            {MIN_FONT_SIZE}
          </Text>
          <FontSizeSlider fontSize={fontSize} onValueChange={previewFontSize} onSlidingComplete={saveFontSize} />
          <Text variant="caption" color={colors.secondaryForeground}>
            {MAX_FONT_SIZE}
          </Text>
        </View>
      </View>
      <CodeFontSizeContext value={fontSize}>
        <CodePreview code={settings.previewCode} language="javascript" maxWidth={MAX_FORM_WIDTH} hasLineNumbers />
      </CodeFontSizeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: CONTENT_PADDING, paddingTop: CONTENT_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
