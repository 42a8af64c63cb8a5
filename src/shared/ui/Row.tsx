import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, CONTENT_PADDING, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled' | 'style'> {
  label: string;
  /** A second line under the label. */
  description?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  description,
  value,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron_right" size={20} />,
  isDestructive,
  style,
  ...props
}: RowProps): ReactElement {
  const color = isDestructive ? colors.destructive : undefined;
  const accessibilityLabel = [label, value, description].filter(Boolean).join(', ');
  // Beside a value, a label in a large font would break inside its words.
  const isValueBelow = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  const valueText = value !== undefined && (
    <Text color={colors.secondaryForeground} numberOfLines={2} style={!isValueBelow && styles.trailingValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={color} />}
      {leading}
      <View style={styles.labels}>
        <Text color={color}>{label}</Text>
        {isValueBelow && valueText}
        {description !== undefined && (
          <Text variant="caption" color={colors.secondaryForeground}>
            {description}
          </Text>
        )}
      </View>
      {!isValueBelow && valueText}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      {...props}
      onPress={onPress}
      style={[styles.row, style]}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: CONTENT_PADDING,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.controlBackground },
  labels: { flex: 1 },
  trailingValue: { maxWidth: '55%', textAlign: 'right' },
});
