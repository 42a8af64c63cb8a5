import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../../domain/settings';
import { useMessages } from '../../../i18n/useMessages';
import { useAccent } from '../../../shared/theme/accent';
import { CodeFontSizeContext } from '../../../shared/theme/codeFont';
import { colors, CONTENT_PADDING, MAX_FORM_WIDTH, MIN_TOUCH_SIZE, spacing } from '../../../shared/theme/tokens';
import { CodePreview } from '../../../shared/ui/code/CodePreview';
import { Text } from '../../../shared/ui/Text';
import { useFontSizePreview } from '../hooks/useFontSizePreview';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function FontSizeControl(): ReactElement {
  const { settings } = useMessages();
  const accent = useAccent();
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
          <Slider
            testID="fontSizeSlider"
            tapToSeek
            minimumValue={MIN_FONT_SIZE}
            maximumValue={MAX_FONT_SIZE}
            step={1}
            value={fontSize}
            minimumTrackTintColor={accent.color}
            maximumTrackTintColor={colors.dragHandle}
            thumbTintColor={colors.foreground}
            onValueChange={previewFontSize}
            onSlidingComplete={saveFontSize}
            style={styles.slider}
          />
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
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
