import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAccent } from '../theme/accent';
import { colors, corners, MIN_TOUCH_SIZE, outlineBorder, spacing } from '../theme/tokens';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** Adds a label above an input, and its error below. The input repeats the label for screen readers. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text aria-hidden variant="label" color={colors.secondaryForeground} style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color={colors.destructive} style={styles.text}>
          {error}
        </Text>
      )}
    </View>
  );
}

/** Returns the style of the bordered box around an input. */
export function useInputBoxStyle(isFocused: boolean, hasError: boolean): ViewStyle[] {
  const accent = useAccent();
  const validBorderColor = isFocused ? accent.color : colors.outline;
  return [styles.inputBox, { borderColor: hasError ? colors.destructive : validBorderColor }];
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { paddingHorizontal: 2 },
  inputBox: { ...corners.control, ...outlineBorder, minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.cardBackground },
});
