import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { colors } from '../../../shared/theme/tokens';
import { ConfirmButtons } from '../../../shared/ui/overlay/ConfirmButtons';
import { Text } from '../../../shared/ui/Text';
import type { ImportReport } from '../operations/importReport';
import { DoneButton } from './DoneButton';
import { buildNoticeEntries, buildSection } from './report/reportEntries';
import { ReportSheet } from './report/ReportSheet';

interface InvalidBackupSheetProps {
  report: ImportReport;
  /** Merges the valid snippets. Undefined when there are none. */
  onImport?: () => void;
}

/** Names the items for which a restore was refused. */
export function InvalidBackupSheet({ report, onImport }: InvalidBackupSheetProps): ReactElement {
  const messages = useMessages();
  const { restore } = messages.backup;
  const footer = onImport ? (
    <ConfirmButtons confirmVariant="primary" confirmLabel={restore.importValidItems} onConfirm={onImport} />
  ) : (
    <DoneButton />
  );

  return (
    <ReportSheet
      title={restore.refusedTitle}
      fileNames={report.fileNames}
      summary={<Text color={colors.secondaryForeground}>{restore.refusedMessage(report.failedCount)}</Text>}
      entries={buildSection(restore.invalidItems, buildNoticeEntries(report, 'failed', messages))}
      footer={footer}
    />
  );
}
