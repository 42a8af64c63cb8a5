import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../../../shared/theme/accent';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../../shared/theme/tokens';
import { CountBadge } from '../../../shared/ui/CountBadge';
import { Text } from '../../../shared/ui/Text';
import { TAB_ROLE, Touchable } from '../../../shared/ui/Touchable';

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
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && { borderBottomColor: accent.color }]}
    >
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      {entryCount !== undefined && <CountBadge count={entryCount} />}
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
});
