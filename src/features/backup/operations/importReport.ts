import type { MergeOutcome } from '../../../data/repository';
import type { ImportNotice } from '../../../formats/importNotice';
import type { ImportContent } from './importContent';

export interface ImportReport extends Pick<ImportContent, 'fileNames' | 'notices'> {
  addedCount: number;
  updatedCount: number;
  /** Includes duplicates and snippets that are already stored, which have no notice. */
  skippedCount: number;
  failedCount: number;
}

function countNotices(notices: ImportNotice[], status: ImportNotice['status']): number {
  return notices.filter(notice => notice.status === status).length;
}

export function createImportReport({ fileNames, notices }: ImportContent, outcome: MergeOutcome): ImportReport {
  return {
    fileNames,
    addedCount: outcome.addedCount,
    updatedCount: outcome.updatedCount,
    skippedCount: outcome.skippedCount + countNotices(notices, 'skipped'),
    failedCount: countNotices(notices, 'failed'),
    notices,
  };
}
