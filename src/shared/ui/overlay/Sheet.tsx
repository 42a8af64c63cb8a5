import { type ReactElement, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createTransition } from '../../theme/motion';
import { colors, corners, MAX_FORM_WIDTH, outlineBorder, spacing } from '../../theme/tokens';
import { Dialog } from './Dialog';
import { OverlayBody, type OverlayBodyProps, OverlayTitle, type OverlayTitleProps } from './OverlayContent';
import { useCurrentOverlay } from './OverlayLayer';
import { Scrim } from './Scrim';

/** A drag past either threshold, in dp and in dp per second, closes the sheet. */
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

type SheetProps = OverlayTitleProps & OverlayBodyProps;

/** A bottom sheet on phones and a centered dialog on tablets. */
export function Sheet(props: SheetProps): ReactElement {
  const { isTablet } = useWindowLayout();
  return isTablet ? <Dialog {...props} /> : <BottomSheet {...props} />;
}

function BottomSheet({ title, subtitle, ...bodyProps }: SheetProps): ReactElement {
  const { height } = useWindowLayout();
  const { bottom } = useSafeAreaInsets();
  const { progress, close } = useCurrentOverlay();
  const isMotionReduced = useReducedMotion();
  const [dragOffset] = useState(() => new Animated.Value(0));

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragOffset.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        close();
      } else {
        createTransition(dragOffset, 0, isMotionReduced).start();
      }
    },
  });

  const entryOffset = progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  const transform = [{ translateY: entryOffset }, { translateY: dragOffset }];

  return (
    <Scrim isDismissible>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, { paddingBottom: bottom + spacing.md, transform }]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <OverlayTitle title={title} subtitle={subtitle} />
          </View>
        </GestureDetector>
        <OverlayBody {...bodyProps} />
      </Animated.View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...corners.sheet,
    ...outlineBorder,
    alignSelf: 'center',
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    marginTop: 'auto',
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.cardBackground,
  },
  dragHandle: {
    ...corners.full,
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.xs + 2,
    marginBottom: spacing.md,
    backgroundColor: colors.dragHandle,
  },
});
