import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, corners, outlineBorder } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...corners.card, ...outlineBorder, backgroundColor: colors.cardBackground, overflow: 'hidden' },
});
