import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';

interface NewSnippetButtonProps {
  /** The collection that the new snippet starts in. */
  collectionId?: string;
  variant?: 'primary' | 'secondary';
}

export function NewSnippetButton({ collectionId, variant }: NewSnippetButtonProps): ReactElement {
  const { library } = useMessages();
  const navigation = useStackNavigation();

  return (
    <Button
      variant={variant}
      icon="add"
      label={library.newSnippet}
      onPress={() => navigation.navigate('Editor', { snippetId: null, collectionId })}
    />
  );
}
