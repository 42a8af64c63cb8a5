import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { spacing } from '../../theme/tokens';
import { Toast } from './Toast';
import { hasAction, ToastEntriesContext, useToast } from './ToastProvider';

/** Clears the tab bar, the detail's buttons and Android's own clipboard notice. */
const BOTTOM_OFFSET = 80;
/** A toast with an action takes touches, so it also clears the floating button, and any other toast. */
const ACTION_OFFSET = 60;

/** Renders the current toasts. At the top edge they cover no row of an open sheet. */
export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }): ReactElement[] {
  const entries = useContext(ToastEntriesContext);
  const { removeToasts } = useToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const edgeOffset = edge === 'top' ? insets.top + spacing.xs : Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;

  return entries.map(({ id, ...content }) => (
    <View key={id} style={[styles.container, { [edge]: edgeOffset + (hasAction(content) ? ACTION_OFFSET : 0) }]}>
      <Toast {...content} onExited={() => removeToasts(toast => toast.id === id)} />
    </View>
  ));
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
