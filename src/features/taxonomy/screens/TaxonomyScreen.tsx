import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import type { StackScreenProps } from '../../../shared/routes';
import { MAX_FORM_WIDTH } from '../../../shared/theme/tokens';
import { Header } from '../../../shared/ui/Header';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { useCategories } from '../../snippets/hooks/useCategories';
import { useTags } from '../../snippets/hooks/useTags';
import { EntryList } from '../components/EntryList';
import { TaxonomyTab } from '../components/TaxonomyTab';
import { useCategoryMenu } from '../hooks/useCategoryMenu';
import { useTagMenu } from '../hooks/useTagMenu';
import { TAXONOMY_KINDS, type TaxonomyKind } from '../taxonomy';

export function TaxonomyScreen({ navigation }: StackScreenProps<'Taxonomy'>): ReactElement {
  const { taxonomy } = useMessages();
  const [selectedKind, setSelectedKind] = useState<TaxonomyKind>('tags');
  const queries = { tags: useTags(), categories: useCategories() };
  const showTagMenu = useTagMenu(queries.tags.data ?? []);
  const showCategoryMenu = useCategoryMenu();
  const query = queries[selectedKind];

  return (
    <Screen>
      <Header title={taxonomy.title} onBack={navigation.goBack} />
      <View style={styles.column}>
        <View role="tablist" collapsable={false} style={styles.tabs}>
          {TAXONOMY_KINDS.map(kind => (
            <TaxonomyTab
              key={kind}
              title={taxonomy[kind].title}
              entryCount={queries[kind].data?.length}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </View>
        {query.isSuccess ? (
          <EntryList
            key={selectedKind}
            kind={selectedKind}
            entries={query.data}
            onPress={selectedKind === 'tags' ? showTagMenu : showCategoryMenu}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_FORM_WIDTH },
  tabs: { flexDirection: 'row' },
});
