import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { useCollections } from '../../snippets/hooks/useCollections';
import { CollectionGrid } from '../components/CollectionGrid';
import { useCreateCollection } from '../hooks/useCreateCollection';

export function CollectionsScreen(): ReactElement {
  const { collections, common } = useMessages();
  const query = useCollections(useIsFocused());
  const showCreateDialog = useCreateCollection(query.data?.length ?? 0);

  function renderContent(): ReactElement {
    if (!query.isSuccess) {
      return <QueryFallback query={query} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptyState icon="folder" title={collections.emptyTitle} message={collections.emptyMessage}>
          <Button variant="primary" icon="add" label={collections.createFirst} onPress={showCreateDialog} />
        </EmptyState>
      );
    }
    return <CollectionGrid collections={query.data} />;
  }

  return (
    <Screen>
      <Header
        title={common.tabs.Collections}
        trailing={<IconButton icon="add" iconSize={26} label={collections.newCollection} onPress={showCreateDialog} />}
      />
      {renderContent()}
    </Screen>
  );
}
