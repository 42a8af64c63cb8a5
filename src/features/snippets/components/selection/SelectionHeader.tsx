import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { SnippetScope } from '../../../../data/repository';
import { useMessages } from '../../../../i18n/useMessages';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useServices } from '../../../../shared/hooks/useServices';
import { Header } from '../../../../shared/ui/Header';
import { IconButton } from '../../../../shared/ui/IconButton';
import { TextButton } from '../../../../shared/ui/TextButton';
import { useToast } from '../../../../shared/ui/toast/ToastProvider';
import type { Selection } from '../../hooks/useSelection';

interface SelectionHeaderProps {
  selection: Selection;
  scope: SnippetScope;
  totalCount: number;
}

export function SelectionHeader({ selection, scope, totalCount }: SelectionHeaderProps): ReactElement {
  const { repository } = useServices();
  const messages = useMessages();
  const { showToast } = useToast();
  const selectedCount = selection.selectedIds?.size ?? 0;
  const title = messages.selection.selectedCount(selectedCount);
  useAnnouncement(title);

  const { mutate: selectAll } = useMutation({
    mutationFn: () => repository.snippets.listSnippetIds(scope),
    onSuccess: snippetIds => selection.selectSnippets(snippetIds),
    onError: () => showToast({ message: messages.common.readFailedTitle, isError: true }),
  });

  return (
    <Header
      title={title}
      leading={<IconButton icon="close" label={messages.selection.stop} onPress={selection.stopSelecting} />}
      trailing={
        selectedCount < totalCount ? (
          <TextButton label={messages.selection.selectAll} onPress={() => selectAll()} />
        ) : (
          <TextButton label={messages.selection.deselectAll} onPress={() => selection.selectSnippets([])} />
        )
      }
    />
  );
}
