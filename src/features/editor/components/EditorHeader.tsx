import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { useStackNavigation } from '../../../shared/routes';
import { Header } from '../../../shared/ui/Header';
import { TextButton } from '../../../shared/ui/TextButton';

interface EditorHeaderProps {
  isNew: boolean;
  isSaving?: boolean;
  /** Undefined until the form is loaded. */
  onSave?: () => void;
}

export function EditorHeader({ isNew, isSaving = false, onSave }: EditorHeaderProps): ReactElement {
  const { common, editor, library } = useMessages();
  const navigation = useStackNavigation();

  return (
    <Header
      title={isNew ? library.newSnippet : editor.editTitle}
      leading={<TextButton variant="neutral" label={common.cancel} disabled={isSaving} onPress={navigation.goBack} />}
      trailing={<TextButton label={common.save} disabled={isSaving || !onSave} onPress={onSave} />}
    />
  );
}
