import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useAccent } from '../theme/accent';
import { colors, corners, floatingShadow, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';

const BUTTON_SIZE = 56;

/** The padding after a list's last row that keeps it clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.md + spacing.xs;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const accent = useAccent();
  const bottom = useBottomInset() + spacing.md;

  return (
    <IconButton
      icon="add"
      iconSize={28}
      label={label}
      color={colors.onAccent}
      onPress={onPress}
      style={[styles.button, { backgroundColor: accent.color, bottom }]}
      pressedStyle={styles.pressed}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.full,
    ...floatingShadow,
    position: 'absolute',
    right: spacing.md,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
  },
  pressed: { transform: [{ scale: 0.92 }] },
});
