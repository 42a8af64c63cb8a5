import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccent } from '../theme/accent';
import { colors, corners, MAX_BAR_FONT_SCALE, outlineBorder, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_SIZE = 16;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isActive?: boolean;
  /** Only screen readers then get the label. */
  isIconOnly?: boolean;
}

export function Chip({ label, icon, trailingIcon, isActive, isIconOnly, ...props }: ChipProps): ReactElement {
  const accent = useAccent();
  const color = isActive ? accent.color : colors.foreground;

  return (
    <Touchable aria-label={label} {...props}>
      <View style={[styles.chip, isActive && { backgroundColor: accent.tint, borderColor: accent.color }]}>
        {icon && <Icon name={icon} size={ICON_SIZE} color={color} isFilled={isActive} />}
        {!isIconOnly && (
          <Text
            variant="label"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZE} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...corners.full,
    ...outlineBorder,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 12,
    backgroundColor: colors.cardBackground,
  },
  label: { flexShrink: 1 },
});
