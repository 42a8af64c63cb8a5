import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { useStackNavigation } from '../../../shared/routes';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { TextButton } from '../../../shared/ui/TextButton';
import { useImportJson } from '../../backup/hooks/useImportJson';
import { EditorIllustration } from './EditorIllustration';
import { NewSnippetButton } from './NewSnippetButton';

/** In a shorter window the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

export function LibraryEmptyState(): ReactElement {
  const { library } = useMessages();
  const navigation = useStackNavigation();
  const { height } = useWindowLayout();
  const importJson = useImportJson();

  return (
    <EmptyState
      illustration={height >= MIN_ILLUSTRATED_HEIGHT && <EditorIllustration />}
      title={library.emptyTitle}
      message={library.emptyMessage}
    >
      <NewSnippetButton variant="primary" />
      <Button icon="download" label={library.importFile} onPress={importJson} />
      <TextButton label={library.importFromApp} onPress={() => navigation.navigate('ImportSources')} />
    </EmptyState>
  );
}
