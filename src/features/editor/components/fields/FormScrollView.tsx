import { createContext, type PropsWithChildren, type ReactElement, useMemo, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../../shared/hooks/useBottomInset';
import { useReducedMotion } from '../../../../shared/hooks/useReducedMotion';
import { useRequiredContext } from '../../../../shared/hooks/useRequiredContext';
import { spacing } from '../../../../shared/theme/tokens';
import { ScrollContent } from '../../../../shared/ui/ScrollContent';
import { getRevealOffset } from '../../form/getRevealOffset';
import { useCodeEditor } from '../../hooks/useCodeEditor';

const SCROLL_EVENT_INTERVAL_MS = 16;
/** The gap between fields, which is also the padding above the first one. */
const FIELD_GAP = spacing.md;

interface FormViewport {
  /** The visible height, which the keyboard and the key row reduce. It is infinite until the first layout. */
  height: number;
  revealField(field: View): void;
}

const FormViewportContext = createContext<FormViewport | null>(null);

export function useFormViewport(): FormViewport {
  return useRequiredContext(FormViewportContext, 'FormViewportContext');
}

export function FormScrollView({ children }: PropsWithChildren): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const columnRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [layoutHeight, setLayoutHeight] = useState(Infinity);
  const bottomInset = useBottomInset();
  // While the code is being edited, the key row holds the inset.
  const height = layoutHeight - (useCodeEditor().isEditing ? 0 : bottomInset);

  const viewport = useMemo<FormViewport>(() => {
    function revealField(field: View): void {
      if (columnRef.current) {
        field.measureLayout(columnRef.current, (_left, top, _width, fieldHeight) => {
          const fieldWithGaps = { top, height: fieldHeight + 2 * FIELD_GAP };
          const y = getRevealOffset(fieldWithGaps, { top: scrollOffset.current, height });
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
        });
      }
    }
    return { height, revealField };
  }, [height, isMotionReduced]);

  return (
    <ScrollContent
      ref={scrollViewRef}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={event => setLayoutHeight(event.nativeEvent.layout.height)}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={columnRef} collapsable={false} style={styles.column}>
        <FormViewportContext value={viewport}>{children}</FormViewportContext>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  column: { gap: FIELD_GAP },
});
