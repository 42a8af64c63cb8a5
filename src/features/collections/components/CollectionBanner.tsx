import type { ReactElement } from 'react';
import type { Collection } from '../../../domain/collection';
import { useMessages } from '../../../i18n/useMessages';
import { useStackNavigation } from '../../../shared/routes';
import { Banner } from '../../../shared/ui/Banner';
import { TextButton } from '../../../shared/ui/TextButton';
import { useCollectionSummary } from '../hooks/useCollectionSummary';

export function CollectionBanner({ collection }: { collection: Collection }): ReactElement {
  const messages = useMessages();
  const navigation = useStackNavigation();
  const { countLabel, languagesLabel } = useCollectionSummary(collection);

  return (
    <Banner icon="folder" iconColor={collection.color} title={countLabel} message={languagesLabel}>
      <TextButton
        label={messages.collections.addSnippets}
        onPress={() => navigation.navigate('AddSnippets', { collectionId: collection.id })}
      />
    </Banner>
  );
}
