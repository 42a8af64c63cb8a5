import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Android emits only the "did" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

/**
 * The distance from the keyboard's top edge to the window's bottom edge, or 0 without a keyboard. Unlike
 * KeyboardAvoidingView, it is also correct in a component that mounts while the keyboard is open.
 */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [reportedHeight, setReportedHeight] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.height : 0));

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event => {
        Keyboard.scheduleLayoutAnimation(event);
        setReportedHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener('keyboardWillHide', () => setReportedHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  if (!reportedHeight) {
    return 0;
  }
  // Android reports the height without the navigation bar.
  return Platform.OS === 'android' ? reportedHeight + bottom : reportedHeight;
}
