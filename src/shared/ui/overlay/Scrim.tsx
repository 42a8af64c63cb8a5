import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../../i18n/useMessages';
import { useBackButton } from '../../hooks/useBackButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { colors, spacing } from '../../theme/tokens';
import { Touchable } from '../Touchable';
import { useCurrentOverlay } from './OverlayLayer';

interface ScrimProps {
  isDismissible: boolean;
  children: ReactNode;
}

/** Dims the screen, keeps its children above the keyboard, and closes the overlay on a tap or on Back. */
export function Scrim({ isDismissible, children }: ScrimProps): ReactElement {
  const messages = useMessages();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const { isTopmost, progress, close } = useCurrentOverlay();
  // The children pad themselves by the bottom inset, which the keyboard may cover.
  const paddingBottom = Math.max(useKeyboardHeight() - bottom, 0);

  function dismissOverlay(): void {
    if (isDismissible) {
      close();
    }
  }

  useBackButton(isTopmost, dismissOverlay);

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={dismissOverlay}
      style={[styles.fill, { paddingTop: top + spacing.sm, paddingLeft: left, paddingRight: right, paddingBottom }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
        {isDismissible && (
          // Without `onAccessibilityTap`, VoiceOver taps the scrim's center, which lies under the overlay.
          <Touchable
            aria-label={messages.common.close}
            onPress={close}
            onAccessibilityTap={close}
            style={styles.fill}
          />
        )}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
});
