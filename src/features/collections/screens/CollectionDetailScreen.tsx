import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import type { StackScreenProps } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { ColorDot } from '../../../shared/ui/ColorDot';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header, type HeaderProps } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { QueryFallback } from '../../../shared/ui/QueryFallback';
import { Screen } from '../../../shared/ui/Screen';
import { SnippetBrowser } from '../../snippets/components/list/SnippetBrowser';
import { NewSnippetButton } from '../../snippets/components/NewSnippetButton';
import { SplitView } from '../../snippets/components/SplitView';
import { useCollections } from '../../snippets/hooks/useCollections';
import { CollectionBanner } from '../components/CollectionBanner';
import { useCollectionMenu } from '../hooks/useCollectionMenu';

export function CollectionDetailScreen({ navigation, route }: StackScreenProps<'CollectionDetail'>): ReactElement {
  const { collectionId } = route.params;
  const { collections } = useMessages();
  const showMenu = useCollectionMenu();
  const isFocused = useIsFocused();
  const query = useCollections(isFocused);
  const collection = query.data?.find(({ id }) => id === collectionId);
  // A list that is being refetched may lack a collection that was just created.
  const isDeleted = !collection && query.isSuccess && !query.isFetching;

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  if (!collection) {
    return (
      <Screen>
        <Header onBack={navigation.goBack} />
        {!isDeleted && <QueryFallback query={query} />}
      </Screen>
    );
  }

  const header: HeaderProps = {
    title: collection.name,
    titleIcon: <ColorDot color={collection.color} size={12} />,
    onBack: navigation.goBack,
    trailing: (
      <IconButton icon="more_horiz" iconSize={24} label={collections.actions} onPress={() => showMenu(collection)} />
    ),
  };
  const emptyState = (
    <EmptyState
      icon="folder"
      iconColor={collection.color}
      title={collections.noSnippetsTitle}
      message={collections.noSnippetsMessage}
    >
      <Button
        variant="primary"
        icon="playlist_add"
        label={collections.addSnippets}
        onPress={() => navigation.navigate('AddSnippets', { collectionId })}
      />
      <NewSnippetButton collectionId={collectionId} />
    </EmptyState>
  );

  return (
    <SplitView>
      <SnippetBrowser
        // A link in the detail pane replaces this route's collection.
        key={collectionId}
        collectionId={collectionId}
        header={header}
        banners={collection.snippetCount > 0 && <CollectionBanner collection={collection} />}
        emptyState={emptyState}
      />
    </SplitView>
  );
}
