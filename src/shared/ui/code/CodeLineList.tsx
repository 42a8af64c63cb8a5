import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { VirtualList } from '../VirtualList';
import { CODE_PADDING, type CodeLineContent } from './CodeLine';

/** The number of lines that stay visible above the focused one. */
const CONTEXT_LINE_COUNT = 3;
/** FlashList otherwise fills the first screen two lines at a time, with a layout pass for each step. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 40 };
const DRAW_DISTANCE = 120;

interface CodeLineListProps extends FlashListProps<CodeLineContent> {
  /** The list starts at this line, and keeps the ref current as it scrolls. */
  focusedLineRef: RefObject<number>;
  bottomInset: number;
}

/** The vertical list inside `CodeList`. */
export function CodeLineList({ focusedLineRef, bottomInset, ...props }: CodeLineListProps): ReactElement {
  const listRef = useRef<FlashListRef<CodeLineContent>>(null);
  const [initialIndex] = useState(() => Math.min(focusedLineRef.current, props.data?.length ?? 0) - CONTEXT_LINE_COUNT);

  return (
    <VirtualList
      {...props}
      ref={listRef}
      keyExtractor={(_line, index) => String(index)}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      // Wrapped lines above the viewport are measured late, and would otherwise push the visible ones away.
      maintainVisibleContentPosition={{ disabled: false }}
      overrideProps={FIRST_RENDER_OPTIONS}
      drawDistance={DRAW_DISTANCE}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      contentContainerStyle={{ paddingTop: CODE_PADDING, paddingBottom: CODE_PADDING + bottomInset }}
      onScroll={event => {
        focusedLineRef.current = (listRef.current?.getFirstVisibleIndex() ?? 0) + CONTEXT_LINE_COUNT;
        props.onScroll?.(event);
      }}
    />
  );
}
