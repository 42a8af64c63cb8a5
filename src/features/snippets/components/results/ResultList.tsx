import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { SearchFilters, SearchResult } from '../../../../domain/search';
import type { Messages } from '../../../../i18n/messages';
import { useMessages } from '../../../../i18n/useMessages';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useWindowLayout } from '../../../../shared/hooks/useWindowLayout';
import { colors, spacing } from '../../../../shared/theme/tokens';
import { Banner } from '../../../../shared/ui/Banner';
import { QueryFallback } from '../../../../shared/ui/QueryFallback';
import { Text } from '../../../../shared/ui/Text';
import { TextButton } from '../../../../shared/ui/TextButton';
import { VirtualList } from '../../../../shared/ui/VirtualList';
import { type SearchResponse, useSnippetSearch } from '../../hooks/useSnippetSearch';

interface ResultListProps {
  query: string;
  filters: SearchFilters;
  /** A text button beside the result count. */
  headerAction?: ReactNode;
  renderResult: (result: SearchResult, searchTerms: string[]) => ReactElement;
  renderEmptyState: (response: SearchResponse) => ReactElement;
}

/** Includes the query, so that a new query with the same count is announced too. */
function formatAnnouncement({ query, totalCount }: SearchResponse, { search }: Messages): string {
  return query === '' ? search.resultCount(totalCount) : search.resultCountFor(totalCount, query);
}

/** Runs a search and lists its results, with the loading and error states. */
export function ResultList({
  query,
  filters,
  headerAction,
  renderResult,
  renderEmptyState,
}: ResultListProps): ReactElement {
  const messages = useMessages();
  const { gutter } = useWindowLayout();
  const search = useSnippetSearch(query, filters);
  const { response } = search;
  useAnnouncement(response && formatAnnouncement(response, messages));

  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [response?.query, response?.filters]);

  if (!response) {
    return <QueryFallback query={search} />;
  }

  const header = (
    <View style={[styles.header, { paddingLeft: gutter }]}>
      <Text variant="caption" color={colors.mutedForeground} style={styles.count}>
        {messages.search.resultCount(response.totalCount)}
      </Text>
      {headerAction}
    </View>
  );

  return (
    <>
      {search.isError && <SearchErrorBanner onRetry={search.refetch} />}
      {response.totalCount === 0 ? (
        renderEmptyState(response)
      ) : (
        <VirtualList
          ref={listRef}
          data={response.results}
          keyExtractor={result => result.snippet.id}
          renderItem={({ item }) => renderResult(item, response.searchTerms)}
          ListHeaderComponent={header}
          onScrollBeginDrag={Keyboard.dismiss}
          onEndReached={search.loadNextPage}
          onEndReachedThreshold={1}
        />
      )}
    </>
  );
}

function SearchErrorBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { common, search } = useMessages();
  useAnnouncement(search.failedTitle);

  return (
    <View style={styles.banner}>
      <Banner icon="error" iconColor={colors.destructive} title={search.failedTitle} message={search.failedMessage}>
        <TextButton label={common.retry} onPress={() => onRetry()} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: colors.separator },
  count: { flex: 1, paddingTop: spacing.xs, paddingBottom: spacing.xs + 2 },
  banner: { paddingBottom: spacing.xs },
});
