import { useKeyboardHeight } from './useKeyboardHeight';
import { useWindowLayout } from './useWindowLayout';

const MIN_REGULAR_HEIGHT = 280;

/** True when an overlay's field and its footer cannot both fit above the keyboard, as on a phone in landscape. */
export function useIsHeightCompact(): boolean {
  const keyboardHeight = useKeyboardHeight();
  const { height } = useWindowLayout();
  return keyboardHeight > 0 && height - keyboardHeight < MIN_REGULAR_HEIGHT;
}
