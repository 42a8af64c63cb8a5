import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../i18n/formatNumber';
import { colors, corners, MAX_BAR_FONT_SCALE } from '../theme/tokens';
import { Text } from './Text';

export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <Text
        variant="caption"
        color={colors.secondaryForeground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { ...corners.full, paddingHorizontal: 7, backgroundColor: colors.controlBackground },
  count: { fontWeight: '600' },
});
