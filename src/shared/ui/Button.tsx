import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccent } from '../theme/accent';
import { colors, CONTENT_PADDING, corners, outlineBorder, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** A screen has one primary button. */
  variant?: 'primary' | 'secondary' | 'destructive';
}

export function Button({ label, icon, variant = 'secondary', style, ...props }: ButtonProps): ReactElement {
  const accent = useAccent();
  const variantStyle = variant === 'primary' ? { backgroundColor: accent.color } : styles[variant];
  const contentColor = variant === 'secondary' ? colors.foreground : colors.onAccent;

  return (
    <Touchable aria-label={label} {...props} style={[styles.button, variantStyle, style]}>
      {icon && <Icon name={icon} size={19} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: CONTENT_PADDING,
    paddingVertical: spacing.xs,
  },
  secondary: { ...outlineBorder, backgroundColor: colors.controlBackground },
  destructive: { backgroundColor: colors.destructive },
  label: { flexShrink: 1, textAlign: 'center' },
});
