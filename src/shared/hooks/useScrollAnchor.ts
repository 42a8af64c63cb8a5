import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * Keeps a list's first visible item in view when `layoutKey` changes, as it does on a rotation. Returns the list's
 * scroll handler, which records that item.
 */
export function useScrollAnchor<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  layoutKey: number | string,
): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const anchor = useRef({ index: 0, listWidth: 0 });

  useEffect(() => {
    if (anchor.current.index > 0) {
      listRef.current?.scrollToIndex({ index: anchor.current.index, animated: false });
    }
  }, [layoutKey, listRef]);

  return ({ nativeEvent }) => {
    const listWidth = nativeEvent.layoutMeasurement.width;
    // The rotation itself scrolls the list when its content becomes shorter.
    const isResize = anchor.current.listWidth !== 0 && anchor.current.listWidth !== listWidth;
    const index = isResize ? anchor.current.index : (listRef.current?.getFirstVisibleIndex() ?? 0);
    anchor.current = { index, listWidth };
  };
}
