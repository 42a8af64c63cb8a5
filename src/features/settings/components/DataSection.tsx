import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupStatus } from '../../../domain/backupStatus';
import { formatRelativeTime } from '../../../i18n/formatTime';
import type { Messages } from '../../../i18n/messages';
import { useMessages } from '../../../i18n/useMessages';
import { useStackNavigation } from '../../../shared/routes';
import { colors } from '../../../shared/theme/tokens';
import { Row } from '../../../shared/ui/Row';
import { Section } from '../../../shared/ui/Section';
import { Text } from '../../../shared/ui/Text';
import { useBackUpLibrary } from '../../backup/hooks/useBackUpLibrary';
import { useBackupStatus } from '../../backup/hooks/useBackupStatus';
import { useDeleteAllData } from '../../backup/hooks/useDeleteAllData';
import { useExportSnippets } from '../../backup/hooks/useExportSnippets';
import { useImportJson } from '../../backup/hooks/useImportJson';
import { useRestoreBackup } from '../../backup/hooks/useRestoreBackup';

function formatLastBackup({ lastBackupAt }: BackupStatus, messages: Messages): string {
  return lastBackupAt === null ? messages.settings.neverBackedUp : formatRelativeTime(lastBackupAt, messages);
}

export function DataSection(): ReactElement {
  const messages = useMessages();
  const { library, settings } = messages;
  const navigation = useStackNavigation();
  const { data: backupStatus } = useBackupStatus();
  const backUpLibrary = useBackUpLibrary();
  const restoreBackup = useRestoreBackup();
  const exportSnippets = useExportSnippets();
  const importJson = useImportJson();
  const deleteAllData = useDeleteAllData();

  return (
    <View>
      <Section title={settings.dataSection}>
        <Row
          icon="archive"
          label={settings.backup}
          value={backupStatus && formatLastBackup(backupStatus, messages)}
          onPress={backUpLibrary}
        />
        <Row icon="settings_backup_restore" label={settings.restore} onPress={restoreBackup} />
        <Row icon="upload" label={settings.exportJson} onPress={() => exportSnippets(null)} />
        <Row icon="download" label={settings.importJson} onPress={importJson} />
        <Row icon="move_to_inbox" label={library.importFromApp} onPress={() => navigation.navigate('ImportSources')} />
        <Row icon="delete_forever" label={settings.deleteAllData} isDestructive onPress={deleteAllData} />
      </Section>
      <Text variant="caption" color={colors.secondaryForeground} style={styles.note}>
        {settings.dataNote}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 2, paddingTop: 8 },
});
