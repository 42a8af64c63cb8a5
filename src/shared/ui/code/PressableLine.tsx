import { type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Token } from '../../../syntax';
import { useCodeFont } from '../../theme/codeFont';
import { CODE_PADDING } from './CodeLine';
import { findOffsetAtColumn } from './displayLine';

interface PressableLineProps {
  tokens: Token[];
  /** Receives the offset within the line that is nearest to the touch. */
  onPress: (offset: number) => void;
  children: ReactNode;
}

/** Wraps an unwrapped line that has no gutter. */
export function PressableLine({ tokens, onPress, children }: PressableLineProps): ReactElement {
  const { columnWidth } = useCodeFont();
  const touchX = useRef(0);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPressIn={event => {
        touchX.current = event.nativeEvent.locationX;
      }}
      onPress={() => onPress(findOffsetAtColumn(tokens, (touchX.current - CODE_PADDING) / columnWidth))}
      style={styles.line}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so no child may be that view.
  line: { pointerEvents: 'box-only' },
});
