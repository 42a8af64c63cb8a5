import Slider from '@react-native-community/slider';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../../domain/settings';
import { useAccent } from '../../../shared/theme/accent';
import { colors, MIN_TOUCH_SIZE } from '../../../shared/theme/tokens';

/** The distance from either edge of the native slider to the center of its thumb at that end. */
const TRACK_INSET = 16;
/** A shorter horizontal movement may be the start of a vertical scroll. */
const MIN_DRAG_DISTANCE = 10;

interface FontSizeSliderProps {
  fontSize: number;
  onValueChange: (fontSize: number) => void;
  onSlidingComplete: (fontSize: number) => void;
}

/**
 * The library applies `style` only to a wrapper, so its native control stays shorter than `MIN_TOUCH_SIZE`. The
 * enclosing view handles the touches that start above or below that control.
 */
export function FontSizeSlider({ fontSize, onValueChange, onSlidingComplete }: FontSizeSliderProps): ReactElement {
  const accent = useAccent();
  const trackWidth = useRef(0);
  const touchStart = useRef({ pageX: 0, locationX: 0 });

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return nativeEvent.pageX - touchStart.current.pageX;
  }

  function getTouchedSize(event: GestureResponderEvent): number {
    const trackOffset = touchStart.current.locationX + getDragDistance(event) - TRACK_INSET;
    const fraction = Math.min(Math.max(trackOffset / trackWidth.current, 0), 1);
    return MIN_FONT_SIZE + Math.round(fraction * (MAX_FONT_SIZE - MIN_FONT_SIZE));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => {
        trackWidth.current = nativeEvent.layout.width - 2 * TRACK_INSET;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { pageX, locationX } }) => {
        touchStart.current = { pageX, locationX };
      }}
      onResponderMove={event => {
        if (Math.abs(getDragDistance(event)) >= MIN_DRAG_DISTANCE) {
          onValueChange(getTouchedSize(event));
        }
      }}
      onResponderRelease={event => onSlidingComplete(getTouchedSize(event))}
      testID="fontSizeTouchArea"
      style={styles.touchArea}
    >
      <Slider
        testID="fontSizeSlider"
        tapToSeek
        minimumValue={MIN_FONT_SIZE}
        maximumValue={MAX_FONT_SIZE}
        step={1}
        value={fontSize}
        minimumTrackTintColor={accent.color}
        maximumTrackTintColor={colors.dragHandle}
        thumbTintColor={colors.foreground}
        onValueChange={onValueChange}
        onSlidingComplete={onSlidingComplete}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
});
