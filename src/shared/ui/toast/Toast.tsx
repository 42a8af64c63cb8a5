import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { colors, floatingShadow, outlineBorder, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** Clears the tab bar, the detail's buttons and Android's own clipboard notice. */
const BOTTOM_OFFSET = 80;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export type ToastEdge = 'top' | 'bottom';

export interface ToastState extends ToastContent {
  isVisible: boolean;
  onHide: () => void;
  onExited: () => void;
}

export function Toast({
  message,
  isError,
  action,
  isVisible,
  onHide,
  onExited,
  edge,
}: ToastState & { edge: ToastEdge }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, useKeyboardHeight()) + BOTTOM_OFFSET;
  const position = edge === 'top' ? { top: insets.top + spacing.xs } : { bottom };
  const progress = useTransitionProgress(isVisible, onExited);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.sm, 0] });

  return (
    <View style={[styles.container, position, action ? styles.interactive : styles.passive]}>
      <Animated.View style={[styles.toast, { opacity: progress, transform: [{ translateY }] }]}>
        <Icon
          name={isError ? 'error' : 'check_circle'}
          size={20}
          color={isError ? colors.destructive : colors.positive}
          isFilled
        />
        <Text role={isError ? 'alert' : 'status'} variant="bodyStrong" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            disabled={!isVisible}
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    ...floatingShadow,
    ...outlineBorder,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: 25,
    backgroundColor: colors.controlBackground,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
  action: { marginRight: -spacing.sm },
});
