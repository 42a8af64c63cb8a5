import type { ReactElement } from 'react';
import type { Snippet } from '../../../../domain/snippet';
import { useMessages } from '../../../../i18n/useMessages';
import type { SnippetTarget } from '../../../../shared/routes';
import { Header } from '../../../../shared/ui/Header';
import { IconButton } from '../../../../shared/ui/IconButton';
import { useSnippetActions } from '../../hooks/useSnippetActions';
import { useSnippetMenu } from '../../hooks/useSnippetMenu';
import { FlagButtons } from '../SnippetButtons';

interface DetailHeaderProps {
  snippet: Snippet;
  onBack?: () => void;
  onOpenSnippet: (target: SnippetTarget) => void;
}

export function DetailHeader({ snippet, onBack, onOpenSnippet }: DetailHeaderProps): ReactElement {
  const messages = useMessages();
  const actions = useSnippetActions();
  const showMenu = useSnippetMenu(snippet, onOpenSnippet);

  const buttons = (
    <>
      <FlagButtons snippet={snippet} actions={actions} iconSize={24} />
      <IconButton icon="more_horiz" iconSize={24} label={messages.common.moreActions} onPress={showMenu} />
    </>
  );
  return <Header onBack={onBack} trailing={buttons} />;
}
