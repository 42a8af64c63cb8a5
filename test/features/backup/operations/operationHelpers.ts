import { backUpLibrary } from '../../../../src/features/backup/operations/exportLibrary';
import { formatRefusal } from '../../../../src/features/backup/operations/formatImportProblems';
import { applyImport, planImport } from '../../../../src/features/backup/operations/importLibrary';
import { applyRestore, inspectBackup } from '../../../../src/features/backup/operations/restoreLibrary';
import { en } from '../../../../src/i18n/en';
import { readSnippetPages } from '../../../data/repositoryHelpers';
import { buildExportFile } from '../../../formats/formatHelpers';

export function buildFileSnippets(count, idPrefix = 'id') {
  return Array.from({ length: count }, (_, index) => ({
    id: `${idPrefix}-${index}`,
    title: `Snippet ${index}`,
    code: `echo ${index}`,
    updatedAt: 1_000,
  }));
}

export function buildFileText(members) {
  return JSON.stringify(buildExportFile(members));
}

export function pickDocuments({ documentPicker }, ...documents) {
  documentPicker.queueDocuments(...documents);
  return documentPicker.pickDocuments({ allowMultiple: true });
}

export async function importDocuments(services, source, ...documents) {
  return applyImport(services, await planImport(services, source, await pickDocuments(services, ...documents)));
}

export function importContent(services, content) {
  return importDocuments(services, 'snipwell', { name: 'library.json', content });
}

export async function inspectContent(services, content) {
  const [pickedDocument] = await pickDocuments(services, { name: 'library.json', content });
  return inspectBackup(services, pickedDocument);
}

export async function restoreContent(services, content) {
  const { restorePlan } = await inspectContent(services, content);
  return applyRestore(services, restorePlan);
}

export async function createBackupText(services) {
  await backUpLibrary(services);
  return services.documentPicker.savedFiles.at(-1).text;
}

/** Reads the whole library from the repository, without going through a file. */
export async function readSnapshot({ repository }) {
  const { snapshot, pages } = await readSnippetPages(repository);
  const { snippetCount, settings, collections, tags, categories } = snapshot;
  return { snippetCount, settings, snippets: pages.flat(), collections, tags, categories };
}

/** Resolves the English message for the `FileRefusedError` with which `operation` rejects. */
export function getRefusalMessage(operation) {
  return operation.then(
    () => null,
    error => formatRefusal(error.problem, en),
  );
}
