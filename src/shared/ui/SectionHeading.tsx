import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../i18n/formatNumber';
import { colors, corners, spacing } from '../theme/tokens';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  count?: number;
}

export function SectionHeading({ title, count }: SectionHeadingProps): ReactElement {
  return (
    <View accessible role="heading" style={styles.heading}>
      <Text variant="caption" color={colors.secondaryForeground} style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <View style={styles.badge}>
          <Text variant="caption" color={colors.secondaryForeground} style={styles.title}>
            {formatNumber(count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2, paddingBottom: 8 },
  title: { fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
  badge: { ...corners.full, paddingHorizontal: 7, backgroundColor: colors.controlBackground },
});
