import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const BLOCKED_AREA_SIZE = 40;

interface PagePoint {
  pageX: number;
  pageY: number;
}

const TapListenerContext = createContext<((point: PagePoint) => void) | null>(null);

/** Returns the function that makes the app ignore an immediate second tap at the position of a press. */
export function useDoubleTapGuard(): (event: GestureResponderEvent) => void {
  const onTap = useContext(TapListenerContext);
  return ({ nativeEvent: { pageX, pageY } }) => {
    // A press from a keyboard or a screen reader has no position.
    if (pageX && pageY) {
      onTap?.({ pageX, pageY });
    }
  };
}

/**
 * A tap often puts another control under the finger: a dialog's button, the screen below a sheet, or the next card
 * after a re-sort. A transparent view takes the second tap of a double tap, so that it cannot press that control.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [blockedPoint, setBlockedPoint] = useState<PagePoint | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setBlockedPoint(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [blockedPoint]);

  return (
    <TapListenerContext value={setBlockedPoint}>
      {children}
      {blockedPoint && (
        <View collapsable={false} style={[styles.blockedArea, { left: blockedPoint.pageX, top: blockedPoint.pageY }]} />
      )}
    </TapListenerContext>
  );
}

const styles = StyleSheet.create({
  blockedArea: {
    position: 'absolute',
    width: BLOCKED_AREA_SIZE,
    height: BLOCKED_AREA_SIZE,
    margin: -BLOCKED_AREA_SIZE / 2,
  },
});
