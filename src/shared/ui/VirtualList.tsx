import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

// FlashList otherwise follows the first visible item, so that a new or re-sorted item lands above the viewport.
const NO_SCROLL_ANCHORING = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList keyboardShouldPersistTaps="handled" maintainVisibleContentPosition={NO_SCROLL_ANCHORING} {...props} />
  );
}
