import type { Settings } from '../../../domain/settings';
import { parseExportFile } from '../../../formats/exportFile/parseExportFile';
import { readSettings } from '../../../formats/exportFile/readSettings';
import { MAX_FILE_BYTE_COUNT } from '../../../formats/fileLimits';
import type { PickedDocument } from '../../../platform/services';
import { createTaskRunner } from './createTaskRunner';
import type { ImportServices } from './fileServices';
import { combineFileResults, type ImportContent } from './importContent';
import { createImportPlan, type ImportPlan } from './importPlan';
import { createImportReport, type ImportReport } from './importReport';
import { type FractionListener, scaleProgress, toCountListener } from './progress';
import { readDocumentText } from './readDocumentText';

export interface RestorePlan extends ImportContent {
  settings: Settings;
  /** Null when the backup does not give its date. */
  exportedAt: number | null;
  backupSnippetCount: number;
  /** The snippets that the restore would replace. */
  storedSnippetCount: number;
}

/** A file that cannot be restored comes with the plan for importing it, so it need not be picked again. */
export type BackupInspection =
  | { status: 'restorable'; restorePlan: RestorePlan }
  | { status: 'notBackup'; importPlan: ImportPlan }
  | { status: 'invalidItems'; importPlan: ImportPlan; failureReport: ImportReport };

/** Reads a backup without changing the library. Rejects with `FileRefusedError` when it is not a snippet file. */
export async function inspectBackup(
  services: ImportServices,
  pickedDocument: PickedDocument,
  onProgress?: FractionListener,
): Promise<BackupInspection> {
  const { repository } = services;
  const fileName = pickedDocument.name;
  const runTasks = createTaskRunner();
  const file = parseExportFile(
    await readDocumentText(services, pickedDocument, MAX_FILE_BYTE_COUNT, scaleProgress(onProgress, 0, 2)),
  );
  const results = (await runTasks(file.entryReaders, scaleProgress(onProgress, 1, 2))).flat();
  onProgress?.(1);
  const content = combineFileResults([{ fileName, results }]);

  if (file.kind !== 'backup') {
    return { status: 'notBackup', importPlan: await createImportPlan(repository, 'snipwell', content) };
  }

  const failures = content.notices.filter(notice => notice.status === 'failed');
  if (failures.length > 0) {
    const emptyOutcome = { addedCount: 0, updatedCount: 0, skippedCount: 0 };
    return {
      status: 'invalidItems',
      importPlan: await createImportPlan(repository, 'snipwell', content),
      failureReport: createImportReport({ ...content, notices: failures }, emptyOutcome),
    };
  }

  const { settings, notices: settingsNotices } = readSettings(file.settings);
  const storedCounts = await repository.snippets.countSnippets({ collectionId: null, favoritesOnly: false });
  return {
    status: 'restorable',
    restorePlan: {
      ...content,
      notices: [...content.notices, ...settingsNotices.map(notice => ({ ...notice, fileName }))],
      settings,
      exportedAt: file.exportedAt,
      backupSnippetCount: new Set(content.records.snippets.map(snippet => snippet.id)).size,
      storedSnippetCount: storedCounts.totalCount,
    },
  };
}

/** Replaces the library and the settings in one transaction. */
export async function applyRestore(
  { repository }: ImportServices,
  plan: RestorePlan,
  onProgress?: FractionListener,
): Promise<ImportReport> {
  const outcome = await repository.library.restoreRecords(plan.records, plan.settings, toCountListener(onProgress));
  return createImportReport(plan, outcome);
}
