import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { filterByText } from '../../../domain/searchText';
import { useMessages } from '../../../i18n/useMessages';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { spacing } from '../../../shared/theme/tokens';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Row';
import { SearchField } from '../../../shared/ui/SearchField';
import { Separator } from '../../../shared/ui/Separator';
import { VirtualList } from '../../../shared/ui/VirtualList';
import type { TaxonomyEntry, TaxonomyKind } from '../taxonomy';

const ICONS: Record<TaxonomyKind, IconName> = { tags: 'sell', categories: 'category' };

interface EntryListProps {
  kind: TaxonomyKind;
  entries: TaxonomyEntry[];
  onPress: (entry: TaxonomyEntry) => void;
}

/** A searchable list of tags or categories with their usage counts. */
export function EntryList({ kind, entries, onPress }: EntryListProps): ReactElement {
  const { common, taxonomy } = useMessages();
  const { gutter } = useWindowLayout();
  const bottomInset = useBottomInset();
  const [inputText, setInputText] = useState('');

  if (entries.length === 0) {
    return <EmptyState icon={ICONS[kind]} title={taxonomy[kind].emptyTitle} message={taxonomy[kind].emptyMessage} />;
  }

  const query = inputText.trim();
  const matchingEntries = filterByText(entries, query, entry => entry.name);

  return (
    <>
      <View style={[styles.searchField, { paddingHorizontal: gutter }]}>
        <SearchField placeholder={taxonomy[kind].find} value={inputText} onChangeText={setInputText} />
      </View>
      {matchingEntries.length === 0 ? (
        <EmptyState icon="search_off" title={common.noMatch(query)} />
      ) : (
        <VirtualList
          key={query}
          data={matchingEntries}
          keyExtractor={entry => entry.id}
          renderItem={({ item: entry }) => (
            <Row
              icon={ICONS[kind]}
              label={entry.name}
              value={entry.snippetCount > 0 ? common.snippetCount(entry.snippetCount) : taxonomy.unused}
              trailing={<Icon name="more_horiz" size={20} />}
              onPress={() => onPress(entry)}
            />
          )}
          ItemSeparatorComponent={Separator}
          contentContainerStyle={{ paddingBottom: bottomInset + spacing.md }}
          onScrollBeginDrag={Keyboard.dismiss}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingTop: spacing.sm + 2, paddingBottom: spacing.xs },
});
