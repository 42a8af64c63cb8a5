import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayerProps extends ViewProps {
  isActive: boolean;
}

/** Content that stays mounted under other content. While inactive, touches and screen readers skip it. */
export function Layer({ isActive, style, ...props }: LayerProps): ReactElement {
  return (
    // Without `collapsable={false}`, a change of `isActive` would move the native children to another parent.
    <View {...props} collapsable={false} aria-hidden={!isActive} style={[style, !isActive && styles.inactive]} />
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
