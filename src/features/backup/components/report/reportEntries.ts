import type { ImportNotice } from '../../../../formats/importNotice';
import type { Messages } from '../../../../i18n/messages';
import { formatNotice } from '../../operations/formatImportProblems';
import type { ImportReport } from '../../operations/importReport';

export type NoticeStatus = ImportNotice['status'];

/** One row of a preview or result list. */
export type ReportEntry =
  | { type: 'heading'; title: string }
  | { type: 'notice'; status: NoticeStatus; title: string; reason: string }
  | { type: 'language'; name: string; color: string; snippetCount: number }
  | { type: 'collection'; name: string; snippetCount: number };

/** A section without entries has no heading either. */
export function buildSection(title: string, entries: ReportEntry[]): ReportEntry[] {
  return entries.length === 0 ? [] : [{ type: 'heading', title }, ...entries];
}

export function buildNoticeEntries(report: ImportReport, status: NoticeStatus, messages: Messages): ReportEntry[] {
  return report.notices
    .filter(notice => notice.status === status)
    .map(notice => {
      const { title, reason } = formatNotice(notice, messages);
      const needsFileName = report.fileNames.length > 1 && title !== notice.fileName;
      return { type: 'notice', status, title: needsFileName ? `${title} · ${notice.fileName}` : title, reason };
    });
}

/** Duplicates have no notices, so one entry stands for all of them. */
function buildSkippedEntries(report: ImportReport, messages: Messages): ReportEntry[] {
  const entries = buildNoticeEntries(report, 'skipped', messages);
  const duplicateCount = report.skippedCount - entries.length;
  if (duplicateCount === 0) {
    return entries;
  }
  const title = messages.common.snippetCount(duplicateCount);
  return [{ type: 'notice', status: 'skipped', title, reason: messages.backup.report.duplicateReason }, ...entries];
}

export function buildNoticeSections(
  report: ImportReport,
  headings: Record<NoticeStatus, string>,
  messages: Messages,
): ReportEntry[] {
  return [
    ...buildSection(headings.failed, buildNoticeEntries(report, 'failed', messages)),
    ...buildSection(headings.skipped, buildSkippedEntries(report, messages)),
    ...buildSection(headings.adjusted, buildNoticeEntries(report, 'adjusted', messages)),
  ];
}
