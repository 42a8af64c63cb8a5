import { Animated, Easing } from 'react-native';

const TRANSITION_DURATION_MS = 200;

export function createTransition(
  value: Animated.Value,
  toValue: number,
  isMotionReduced: boolean,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}
