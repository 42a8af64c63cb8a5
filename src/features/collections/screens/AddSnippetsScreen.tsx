import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY_SEARCH_FILTERS } from '../../../domain/search';
import { useMessages } from '../../../i18n/useMessages';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import type { StackScreenProps } from '../../../shared/routes';
import { MAX_FORM_WIDTH, spacing } from '../../../shared/theme/tokens';
import { toggleValue } from '../../../shared/toggleValue';
import { BottomBar } from '../../../shared/ui/BottomBar';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { TextButton } from '../../../shared/ui/TextButton';
import { ResultList } from '../../snippets/components/results/ResultList';
import { useSearchQuery } from '../../snippets/hooks/useSearchQuery';
import type { SearchResponse } from '../../snippets/hooks/useSnippetSearch';
import { SnippetOption } from '../components/SnippetOption';
import { useAddSnippets } from '../hooks/useAddSnippets';
import { useMemberIds } from '../hooks/useMemberIds';

export function AddSnippetsScreen({ navigation, route }: StackScreenProps<'AddSnippets'>): ReactElement {
  const { collectionId } = route.params;
  const { collections, common, library, search } = useMessages();
  const { gutter } = useWindowLayout();
  const { inputText, query, setInputText } = useSearchQuery();
  const memberIdsQuery = useMemberIds(collectionId);
  const { mutate: addSnippets, isPending } = useAddSnippets(collectionId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const toggleSnippet = useCallback((snippetId: string) => setSelectedIds(ids => toggleValue(ids, snippetId)), []);

  function renderEmptyState(response: SearchResponse): ReactElement {
    if (response.query !== '') {
      return <EmptyState icon="search_off" title={common.noMatch(response.query)} message={search.noMatchMessage} />;
    }
    return (
      <EmptyState icon="code_blocks" title={library.emptyTitle} message={library.emptyMessage}>
        <Button
          icon="add"
          label={library.newSnippet}
          onPress={() => navigation.replace('Editor', { snippetId: null, collectionId })}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header
        title={collections.addSnippets}
        leading={<TextButton variant="neutral" label={common.cancel} onPress={navigation.goBack} />}
      />
      <View style={[styles.column, styles.content]}>
        <View style={[styles.searchField, { paddingHorizontal: gutter }]}>
          <SearchField placeholder={search.placeholder} value={inputText} onChangeText={setInputText} />
        </View>
        {memberIdsQuery.isSuccess ? (
          <ResultList
            query={query}
            filters={EMPTY_SEARCH_FILTERS}
            renderEmptyState={renderEmptyState}
            renderResult={(result, searchTerms) => (
              <SnippetOption
                result={result}
                searchTerms={searchTerms}
                isMember={memberIdsQuery.data.has(result.snippet.id)}
                isSelected={selectedIds.includes(result.snippet.id)}
                onToggle={toggleSnippet}
              />
            )}
          />
        ) : (
          <QueryFallback query={memberIdsQuery} />
        )}
      </View>
      <BottomBar style={[styles.column, { paddingHorizontal: gutter }]}>
        <Button
          variant="primary"
          label={collections.addCount(selectedIds.length)}
          disabled={selectedIds.length === 0 || isPending}
          onPress={() => addSnippets(selectedIds, { onSuccess: navigation.goBack })}
          style={styles.addButton}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
  content: { flex: 1 },
  searchField: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  addButton: { flex: 1, marginVertical: spacing.sm },
});
