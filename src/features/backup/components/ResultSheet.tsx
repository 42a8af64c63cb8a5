import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { useAccent } from '../../../shared/theme/accent';
import { colors } from '../../../shared/theme/tokens';
import type { ImportReport } from '../operations/importReport';
import { DoneButton } from './DoneButton';
import { CountTiles } from './report/CountTiles';
import { buildNoticeSections } from './report/reportEntries';
import { ReportSheet } from './report/ReportSheet';

interface ResultSheetProps {
  /** Selects the title, which cannot be a prop because a restore may change the language. */
  operation: 'import' | 'restore';
  report: ImportReport;
}

export function ResultSheet({ operation, report }: ResultSheetProps): ReactElement {
  const messages = useMessages();
  const accent = useAccent();
  const labels = messages.backup.report;

  const tiles = [
    { label: labels.added, count: report.addedCount, color: colors.positive },
    { label: labels.updated, count: report.updatedCount, color: accent.color },
    { label: labels.skipped, count: report.skippedCount, color: colors.foreground },
    { label: labels.failed, count: report.failedCount, color: colors.destructive },
  ];
  return (
    <ReportSheet
      title={operation === 'import' ? labels.importTitle : labels.restoreTitle}
      fileNames={report.fileNames}
      summary={<CountTiles tiles={tiles} />}
      entries={buildNoticeSections(report, labels.noticeHeadings, messages)}
      footer={<DoneButton />}
    />
  );
}
