import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '../../../i18n/formatTime';
import { useMessages } from '../../../i18n/useMessages';
import { colors, spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { ConfirmButtons } from '../../../shared/ui/overlay/ConfirmButtons';
import { Dialog } from '../../../shared/ui/overlay/Dialog';
import { Row } from '../../../shared/ui/Row';
import { Text } from '../../../shared/ui/Text';
import type { RestorePlan } from '../operations/restoreLibrary';

interface RestoreWarningDialogProps {
  plan: RestorePlan;
  /** The dialog stays open during the backup. */
  onBackUp: () => void;
  onConfirm: () => void;
}

export function RestoreWarningDialog({ plan, onBackUp, onConfirm }: RestoreWarningDialogProps): ReactElement {
  const messages = useMessages();
  const { restore } = messages.backup;
  const { snippetCount } = messages.common;
  const backupDate = plan.exportedAt === null ? restore.unknownDate : formatDateTime(plan.exportedAt, messages);

  return (
    <Dialog
      title={restore.warningTitle}
      subtitle={plan.fileNames[0]}
      footer={<ConfirmButtons confirmLabel={restore.confirm} onConfirm={onConfirm} />}
    >
      <Text color={colors.secondaryForeground}>{restore.warningMessage}</Text>
      <Card style={styles.comparison}>
        <Row label={restore.storedSnippets} value={snippetCount(plan.storedSnippetCount)} style={styles.row} />
        <Row label={restore.backupSnippets} value={snippetCount(plan.backupSnippetCount)} style={styles.row} />
        <Row label={restore.backupDate} value={backupDate} style={styles.row} />
      </Card>
      {/* On a new device, a backup of the empty library could overwrite today's real one, which has the same name. */}
      {plan.storedSnippetCount > 0 && <Button icon="archive" label={restore.backUpFirst} onPress={onBackUp} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  comparison: { paddingVertical: spacing.xs, backgroundColor: colors.background },
  row: { minHeight: 0, paddingVertical: 4 },
});
