import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { colors, spacing } from '../theme/tokens';

/** A row of buttons at a screen's bottom edge. Its background extends under the system bar, and its content does not. */
export function BottomBar({ style, ...props }: ViewProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      {/* A flattened view would lose its role. */}
      <View {...props} collapsable={false} style={[styles.row, style]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.cardBackground, borderTopWidth: 1, borderTopColor: colors.outline },
  row: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: spacing.xs },
});
