import { createFileParser } from '../../../formats/createFileParser';
import { getMaxByteCount } from '../../../formats/fileLimits';
import { FileRefusedError } from '../../../formats/fileProblem';
import type { NoticeProblem } from '../../../formats/importNotice';
import type { ImportSource, TextFile } from '../../../formats/importSource';
import { createNotice } from '../../../formats/readItem';
import type { PickedDocument } from '../../../platform/services';
import { createTaskRunner } from './createTaskRunner';
import type { ImportServices } from './fileServices';
import { combineFileResults, type FileResults } from './importContent';
import { createImportPlan, type ImportPlan } from './importPlan';
import { createImportReport, type ImportReport } from './importReport';
import { type FractionListener, scaleProgress, toCountListener } from './progress';
import { readDocumentText } from './readDocumentText';

/**
 * Reads `documents` without changing the library.
 * A lone document that is refused rejects with `FileRefusedError`. One of several becomes a notice, and so does a
 * source file, which is a single snippet.
 */
export async function planImport(
  services: ImportServices,
  source: ImportSource,
  documents: PickedDocument[],
  onProgress?: FractionListener,
): Promise<ImportPlan> {
  const fileResults: FileResults[] = documents.map(({ name }) => ({ fileName: name, results: [] }));
  // Each document is read in one step and converted in another.
  const stepCount = 2 * documents.length;

  function recordRefusal(index: number, error: unknown): void {
    const isSourceFile = source === 'files';
    if (!(error instanceof FileRefusedError) || (documents.length === 1 && !isSourceFile)) {
      throw error;
    }
    const status = isSourceFile && error.problem.code === 'fileEmpty' ? 'skipped' : 'failed';
    const problem: NoticeProblem = { code: 'fileRefused', params: { problem: error.problem } };
    const notice = createNotice(status, { kind: 'file', name: documents[index].name, index }, problem);
    fileResults[index].results = [{ notices: [notice] }];
  }

  const filesByIndex = new Map<number, TextFile>();
  for (const [index, pickedDocument] of documents.entries()) {
    try {
      const onStepProgress = scaleProgress(onProgress, index, stepCount);
      const text = await readDocumentText(services, pickedDocument, getMaxByteCount(source), onStepProgress);
      filesByIndex.set(index, { name: pickedDocument.name, text });
    } catch (error) {
      recordRefusal(index, error);
    }
  }

  const runTasks = createTaskRunner();
  const parseFile = createFileParser(source, [...filesByIndex.values()]);
  for (const [index, file] of filesByIndex) {
    try {
      const onStepProgress = scaleProgress(onProgress, documents.length + index, stepCount);
      fileResults[index].results = (await runTasks(parseFile(file), onStepProgress)).flat();
    } catch (error) {
      recordRefusal(index, error);
    }
  }

  onProgress?.(1);
  return createImportPlan(services.repository, source, combineFileResults(fileResults));
}

/** Merges the plan's records into the library in one transaction. */
export async function applyImport(
  { repository }: ImportServices,
  plan: ImportPlan,
  onProgress?: FractionListener,
): Promise<ImportReport> {
  const outcome = await repository.library.mergeRecords(plan.records, plan.strategy, toCountListener(onProgress));
  return createImportReport(plan, outcome);
}
