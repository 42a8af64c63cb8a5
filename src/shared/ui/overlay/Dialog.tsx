import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, floatingShadow, outlineBorder, spacing } from '../../theme/tokens';
import { OverlayBody, type OverlayBodyProps, OverlayTitle, type OverlayTitleProps } from './OverlayContent';
import { useCurrentOverlay } from './OverlayLayer';
import { Scrim } from './Scrim';

interface DialogProps extends OverlayTitleProps, OverlayBodyProps {
  /** False while an operation that cannot be canceled is running. */
  isDismissible?: boolean;
}

/** A centered overlay. */
export function Dialog({ title, subtitle, isDismissible = true, ...bodyProps }: DialogProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { progress } = useCurrentOverlay();
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.96, 1] });

  return (
    <Scrim isDismissible={isDismissible}>
      <View style={[styles.container, { paddingBottom: bottom + spacing.sm }]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
        >
          <OverlayTitle title={title} subtitle={subtitle} />
          <OverlayBody {...bodyProps} />
        </Animated.View>
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    ...corners.sheet,
    ...floatingShadow,
    ...outlineBorder,
    flexShrink: 1,
    width: '100%',
    maxWidth: 460,
    paddingVertical: spacing.md,
    backgroundColor: colors.cardBackground,
  },
});
