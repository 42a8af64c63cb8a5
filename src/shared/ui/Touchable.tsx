import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { useDoubleTapGuard } from './DoubleTapGuard';

/** iOS has no trait for the role 'tab', so VoiceOver would not announce it as a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
  /** Accepts every tap of a quick series, as a key does. */
  isRepeatable?: boolean;
}

/** The base of every control: the minimum touch size, and the pressed and disabled states. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  isRepeatable,
  ...props
}: TouchableProps): ReactElement {
  const blockSecondTap = useDoubleTapGuard();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={event => {
        if (!isRepeatable) {
          blockSecondTap(event);
        }
        props.onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
