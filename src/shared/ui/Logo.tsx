import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../theme/accent';
import { colors } from '../theme/tokens';
import { Icon } from './Icon';

export function Logo({ size }: { size: number }): ReactElement {
  const accent = useAccent();
  return (
    <View style={[styles.square, { width: size, height: size, borderRadius: size / 4, backgroundColor: accent.color }]}>
      <Icon name="data_object" size={Math.round(size * 0.68)} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { justifyContent: 'center', borderCurve: 'continuous' },
});
