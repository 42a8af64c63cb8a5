import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../../i18n/formatNumber';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { colors, spacing } from '../../../../shared/theme/tokens';
import { Card } from '../../../../shared/ui/Card';
import { Text } from '../../../../shared/ui/Text';

interface CountTile {
  label: string;
  count: number;
  /** The color of a count other than 0. */
  color: string;
}

function formatTile({ label, count }: Omit<CountTile, 'color'>): string {
  return `${label}, ${formatNumber(count)}`;
}

/** Tiles in one row. They wrap when a count or label does not fit. */
export function CountTiles({ tiles }: { tiles: CountTile[] }): ReactElement {
  useAnnouncement(tiles.map(formatTile).join('. '));
  return (
    <View style={styles.row}>
      {tiles.map(({ label, count, color }) => (
        <Card key={label} accessible role="group" aria-label={formatTile({ label, count })} style={styles.tile}>
          <Text variant="title" color={count === 0 ? colors.mutedForeground : color}>
            {formatNumber(count)}
          </Text>
          <Text variant="caption" color={colors.secondaryForeground}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: '21%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
});
