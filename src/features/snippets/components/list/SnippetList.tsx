import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SnippetSummary } from '../../../../domain/snippet';
import { useMessages } from '../../../../i18n/useMessages';
import { useBottomInset } from '../../../../shared/hooks/useBottomInset';
import { useScrollAnchor } from '../../../../shared/hooks/useScrollAnchor';
import { useSetting } from '../../../../shared/hooks/useSettings';
import { spacing } from '../../../../shared/theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../../../../shared/ui/FloatingButton';
import { SectionHeading } from '../../../../shared/ui/SectionHeading';
import { SkeletonCard } from '../../../../shared/ui/Skeleton';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import { useDetailPane } from '../../hooks/useDetailPane';
import { CARD_GAP, useListLayout } from '../../hooks/useListLayout';
import type { Selection } from '../../hooks/useSelection';
import { useSnippetActions } from '../../hooks/useSnippetActions';
import { PAGE_SIZE, type SnippetWindow } from '../../hooks/useSnippetWindow';
import { GridCard } from '../card/GridCard';
import { ListCard } from '../card/ListCard';
import { buildListEntries, type ListEntry } from './buildListEntries';

interface SnippetListProps {
  snippetWindow: SnippetWindow;
  selection: Selection;
  header: ReactElement;
  emptyState: ReactElement;
  /** Receives the page of the first visible snippet. */
  onPageChange: (pageIndex: number) => void;
}

export function SnippetList({
  snippetWindow: { snippets, offset, totalCount, pinnedCount },
  selection: { selectedIds, toggleSnippet },
  header,
  emptyState,
  onPageChange,
}: SnippetListProps): ReactElement {
  const { library } = useMessages();
  const viewMode = useSetting('viewMode');
  const sortMode = useSetting('sortMode');
  const { columnCount, cardWidth, listPadding } = useListLayout(viewMode, true);
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_CLEARANCE;
  const { detail, openDetail } = useDetailPane();
  const actions = useSnippetActions();
  const openSnippet = useCallback((snippetId: string) => openDetail({ snippetId }), [openDetail]);

  // The list grows as the window moves down, and keeps its length when the window moves back up.
  const [endIndex, setEndIndex] = useState(snippets.length);
  if (endIndex < offset + snippets.length) {
    setEndIndex(offset + snippets.length);
  }
  const entries = useMemo(
    () => buildListEntries({ totalCount, pinnedCount }, endIndex),
    [endIndex, pinnedCount, totalCount],
  );

  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const recordScrollAnchor = useScrollAnchor(listRef, `${columnCount}x${cardWidth}`);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
    onPageChange(0);
  }, [onPageChange, sortMode]);

  function renderEntry(entry: ListEntry): ReactElement {
    if (entry.type === 'heading') {
      const title = entry.isPinned ? library.pinnedSection : library.snippetsSection;
      return <SectionHeading title={title} count={entry.snippetCount} />;
    }
    // A fast scroll can pass the loaded window before the next one arrives.
    const snippet: SnippetSummary | undefined = snippets[entry.snippetIndex - offset];
    if (!snippet) {
      return <SkeletonCard />;
    }
    const SnippetCard = viewMode === 'grid' ? GridCard : ListCard;
    return (
      <SnippetCard
        snippet={snippet}
        width={cardWidth}
        isOpen={snippet.id === detail?.snippetId}
        isChecked={selectedIds?.has(snippet.id)}
        actions={actions}
        onPress={selectedIds ? toggleSnippet : openSnippet}
        onLongPress={toggleSnippet}
      />
    );
  }

  return (
    <VirtualList
      // FlashList would keep the row heights of the grid in the list.
      key={viewMode}
      ref={listRef}
      data={entries}
      numColumns={columnCount}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      overrideItemLayout={setEntrySpan}
      renderItem={({ item }) => <View style={styles[item.type]}>{renderEntry(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ marginHorizontal: -listPadding }}
      ListEmptyComponent={emptyState}
      ListEmptyComponentStyle={styles.emptyState}
      contentContainerStyle={{ paddingHorizontal: listPadding, paddingBottom }}
      onScroll={event => {
        recordScrollAnchor(event);
        const firstEntry: ListEntry | undefined = entries[listRef.current?.getFirstVisibleIndex() ?? 0];
        onPageChange(Math.floor((firstEntry?.snippetIndex ?? 0) / PAGE_SIZE));
      }}
    />
  );
}

function getEntryKey(entry: ListEntry): string {
  return `${entry.type}:${entry.snippetIndex}`;
}

function getEntryType(entry: ListEntry): string {
  return entry.type;
}

function setEntrySpan(layout: { span?: number }, entry: ListEntry, _index: number, columnCount: number): void {
  layout.span = entry.type === 'heading' ? columnCount : 1;
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CARD_GAP / 2, paddingTop: spacing.xs },
  snippet: { flexGrow: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
  emptyState: { paddingTop: 2 * spacing.xl },
});
