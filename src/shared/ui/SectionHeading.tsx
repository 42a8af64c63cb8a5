import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { CountBadge } from './CountBadge';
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
      {count !== undefined && <CountBadge count={count} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2, paddingBottom: 8 },
  title: { fontWeight: '600', letterSpacing: 0.4, textTransform: 'uppercase' },
});
