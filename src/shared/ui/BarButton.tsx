import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface BarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  color?: string;
  isFilled?: boolean;
}

/** An icon above a short label, for a bottom bar. */
export function BarButton({
  icon,
  label,
  color = colors.foreground,
  isFilled,
  ...props
}: BarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <Icon name={icon} size={24} color={color} isFilled={isFilled} />
      <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 154, alignItems: 'center', gap: 2, paddingVertical: spacing.xs },
});
