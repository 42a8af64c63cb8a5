import { useEffect, useEffectEvent, useState } from 'react';
import { Animated } from 'react-native';
import { createTransition } from '../theme/motion';
import { useReducedMotion } from './useReducedMotion';

/** Animates to 1 while `isVisible`, and otherwise to 0, after which it calls `onExited`. */
export function useTransitionProgress(isVisible: boolean, onExited: () => void): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const handleExited = useEffectEvent(onExited);

  useEffect(() => {
    const transition = createTransition(progress, isVisible ? 1 : 0, isMotionReduced);
    transition.start(({ finished }) => {
      if (finished && !isVisible) {
        handleExited();
      }
    });
    return () => transition.stop();
  }, [isMotionReduced, isVisible, progress]);

  return progress;
}
