import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../i18n/formatNumber';
import { useAccent } from '../../../shared/theme/accent';
import { colors, corners, MAX_BAR_FONT_SCALE, spacing } from '../../../shared/theme/tokens';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

interface TaxonomyTabProps {
  title: string;
  /** Undefined until the entries have loaded. */
  entryCount: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function TaxonomyTab({ title, entryCount, isSelected, onPress }: TaxonomyTabProps): ReactElement {
  const accent = useAccent();
  const color = isSelected ? colors.foreground : colors.secondaryForeground;

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && { borderBottomColor: accent.color }]}
    >
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      {entryCount !== undefined && (
        <View style={styles.badge}>
          <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatNumber(entryCount)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.separator,
  },
  badge: { ...corners.full, paddingHorizontal: 7, backgroundColor: colors.controlBackground },
});
