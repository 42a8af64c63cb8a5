import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Collection } from '../../../domain/collection';
import { useScrollAnchor } from '../../../shared/hooks/useScrollAnchor';
import { useStackNavigation } from '../../../shared/routes';
import { VirtualList } from '../../../shared/ui/VirtualList';
import { CARD_GAP, useListLayout } from '../../snippets/hooks/useListLayout';
import { useCollectionMenu } from '../hooks/useCollectionMenu';
import { CollectionCard } from './CollectionCard';

export function CollectionGrid({ collections }: { collections: Collection[] }): ReactElement {
  const navigation = useStackNavigation();
  const showMenu = useCollectionMenu();
  const { columnCount, listPadding } = useListLayout('grid', false);
  const listRef = useRef<FlashListRef<Collection>>(null);
  const recordScrollAnchor = useScrollAnchor(listRef, columnCount);
  useScrollToTop(listRef);

  return (
    <VirtualList
      ref={listRef}
      data={collections}
      numColumns={columnCount}
      keyExtractor={collection => collection.id}
      renderItem={({ item: collection }) => (
        <View style={styles.cell}>
          <CollectionCard
            collection={collection}
            onPress={() => navigation.navigate('CollectionDetail', { collectionId: collection.id })}
            onLongPress={() => showMenu(collection)}
          />
        </View>
      )}
      contentContainerStyle={{ padding: listPadding }}
      onScroll={recordScrollAnchor}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CARD_GAP / 2 },
});
