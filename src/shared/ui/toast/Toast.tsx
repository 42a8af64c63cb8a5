import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTransitionProgress } from '../../hooks/useTransitionProgress';
import { colors, floatingShadow, outlineBorder, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import type { ToastContent } from './ToastProvider';

const CONFIRMATION_DURATION_MS = 1_800;
const ERROR_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 10_000;

interface ToastProps extends ToastContent {
  onExited: () => void;
}

function getDurationMs({ action, isError }: ToastContent): number {
  if (action) {
    return ACTION_DURATION_MS;
  }
  return isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
}

export function Toast({ onExited, ...content }: ToastProps): ReactElement {
  const { message, isError, action } = content;
  const [isVisible, setIsVisible] = useState(true);
  const durationMs = getDurationMs(content);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  const progress = useTransitionProgress(isVisible, onExited);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.sm, 0] });

  return (
    <Animated.View
      style={[styles.toast, !action && styles.passive, { opacity: progress, transform: [{ translateY }] }]}
    >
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
            setIsVisible(false);
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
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
