import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import type { Tag } from '../../../domain/tag';
import { useMessages } from '../../../i18n/useMessages';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { colors, spacing } from '../../../shared/theme/tokens';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Separator } from '../../../shared/ui/Separator';
import { Skeleton } from '../../../shared/ui/Skeleton';
import { Text } from '../../../shared/ui/Text';
import { TagLinks } from '../../snippets/components/TagLinks';
import { useCopySnippet } from '../../snippets/hooks/useCopySnippet';
import { useDetailPane } from '../../snippets/hooks/useDetailPane';
import { useTags } from '../../snippets/hooks/useTags';
import { useRecentlyCopied } from '../hooks/useRecentlyCopied';
import { SearchResultRow } from './SearchResultRow';

const MAX_TAG_COUNT = 8;
const NO_SEARCH_TERMS: string[] = [];

function getMostUsedTags(tags: Tag[]): Tag[] {
  const usedTags = tags.filter(tag => tag.snippetCount > 0);
  return usedTags.sort((left, right) => right.snippetCount - left.snippetCount).slice(0, MAX_TAG_COUNT);
}

/** The content of the Search tab without a query or a filter. */
export function SearchSuggestions({ onSelectTag }: { onSelectTag: (tagName: string) => void }): ReactElement {
  const { search } = useMessages();
  const { gutter } = useWindowLayout();
  const { detail, openDetail } = useDetailPane();
  const copySnippet = useCopySnippet();
  const isFocused = useIsFocused();
  const tagsQuery = useTags(isFocused);
  const copiedQuery = useRecentlyCopied(isFocused);

  if (tagsQuery.isError || copiedQuery.isError) {
    return <ErrorState onRetry={() => Promise.all([tagsQuery.refetch(), copiedQuery.refetch()])} />;
  }
  if (!tagsQuery.data || !copiedQuery.data) {
    return <Skeleton />;
  }
  const tagNames = getMostUsedTags(tagsQuery.data).map(tag => tag.name);
  if (tagNames.length === 0 && copiedQuery.data.length === 0) {
    return <EmptyState icon="search" title={search.emptyTitle} message={search.emptyMessage} />;
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.sections}
    >
      {tagNames.length > 0 && (
        <View style={{ paddingHorizontal: gutter }}>
          <SectionHeading title={search.mostUsedTags} />
          <TagLinks tagNames={tagNames} onPress={onSelectTag} style={styles.tags} />
        </View>
      )}
      <View>
        <View style={{ paddingHorizontal: gutter }}>
          <SectionHeading title={search.recentlyCopied} />
        </View>
        <Separator />
        {copiedQuery.data.length === 0 && (
          <Text color={colors.secondaryForeground} style={{ padding: gutter }}>
            {search.noRecentCopies}
          </Text>
        )}
        {copiedQuery.data.map(result => (
          <SearchResultRow
            key={result.snippet.id}
            result={result}
            searchTerms={NO_SEARCH_TERMS}
            timestamp={result.snippet.lastCopiedAt}
            isOpen={result.snippet.id === detail?.snippetId}
            onOpen={openDetail}
            onCopy={copySnippet}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md, paddingVertical: spacing.sm },
  tags: { marginTop: -spacing.xs },
});
