import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { Banner } from '../../../shared/ui/Banner';
import { TextButton } from '../../../shared/ui/TextButton';

export function RestoredDraftBanner({ onStartOver }: { onStartOver: () => void }): ReactElement {
  const { editor } = useMessages();
  useAnnouncement(editor.draftRestored);

  return (
    <Banner icon="edit_note" title={editor.draftRestored} message={editor.draftRestoredMessage} style={styles.banner}>
      <TextButton label={editor.startOver} onPress={onStartOver} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginTop: 0 },
});
