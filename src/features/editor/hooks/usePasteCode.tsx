import { useMutation } from '@tanstack/react-query';
import { useMessages } from '../../../i18n/useMessages';
import { useServices } from '../../../shared/hooks/useServices';
import { type MenuItem, MenuSheet } from '../../../shared/ui/overlay/MenuSheet';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { useToast } from '../../../shared/ui/toast/ToastProvider';
import { appendText, insertText, replaceCode } from '../text/commands';
import { useCodeEditor } from './useCodeEditor';

/** Returns the function that pastes at the caret. With code but no visible caret, it asks where the text goes. */
export function usePasteCode(): () => void {
  const { clipboard } = useServices();
  const { editor } = useMessages();
  const showOverlay = useOverlay();
  const { showToast } = useToast();
  const { isEditing, isEmpty, updateState } = useCodeEditor();

  function showPasteMenu(text: string): void {
    const items: MenuItem[] = [
      { icon: 'playlist_add', label: editor.pasteAtEnd, onPress: () => updateState(state => appendText(state, text)) },
      {
        icon: 'content_paste',
        label: editor.pasteOverCode,
        isDestructive: true,
        onPress: () => updateState(state => replaceCode(state, text)),
      },
    ];
    showOverlay(<MenuSheet title={editor.paste} items={items} />);
  }

  const { mutate } = useMutation({
    mutationFn: () => clipboard.readText(),
    onSuccess: text => {
      if (text === '') {
        showToast({ message: editor.clipboardEmpty, isError: true });
      } else if (isEditing || isEmpty) {
        updateState(state => insertText(state, text));
      } else {
        showPasteMenu(text);
      }
    },
    onError: () => showToast({ message: editor.pasteFailed, isError: true }),
  });
  return () => mutate();
}
