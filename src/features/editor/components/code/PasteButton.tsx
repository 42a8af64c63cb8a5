import type { ReactElement } from 'react';
import { useMessages } from '../../../../i18n/useMessages';
import { colors } from '../../../../shared/theme/tokens';
import { IconButton } from '../../../../shared/ui/IconButton';
import { useCodeEditor } from '../../hooks/useCodeEditor';
import { usePasteCode } from '../../hooks/usePasteCode';

export function PasteButton(): ReactElement {
  const { editor } = useMessages();
  const { isEditing, setHasFocus } = useCodeEditor();
  const pasteCode = usePasteCode();

  return (
    <IconButton
      icon="content_paste"
      iconSize={19}
      label={editor.paste}
      color={colors.secondaryForeground}
      onPress={pasteCode}
      // Focus that comes from the input keeps its caret as the target of the paste.
      onFocus={() => setHasFocus(isEditing)}
      onBlur={() => setHasFocus(false)}
    />
  );
}
