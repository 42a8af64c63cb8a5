import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Messages } from '../../src/i18n/messages';
import { getButton, openTab } from './preview';

interface TextFile {
  name: string;
  text: string;
}

/** An export file. `fileObject` gives its `snippets`, and may override any other member. */
export function buildLibraryFile(fileObject: object): TextFile {
  const envelope = { format: 'snippet-library', schemaVersion: 1, kind: 'export' };
  return { name: 'library-2027-01-08.json', text: JSON.stringify({ ...envelope, ...fileObject }) };
}

/** Snippets for a file, titled "`titlePrefix` 1" and so on. */
export function buildFileSnippets(titlePrefix: string, snippetCount: number) {
  return Array.from({ length: snippetCount }, (_, index) => ({
    title: `${titlePrefix} ${index + 1}`,
    code: `print(${index + 1})`,
    language: 'python',
  }));
}

/** A row's accessible name is its label, then its value or description after a comma. */
export function getRow(page: Page, label: string) {
  return getButton(page, new RegExp(`^${label}(, |$)`));
}

/** Clicks `trigger`, and answers the document picker that it opens. */
export async function pickFiles(trigger: Locator, ...files: TextFile[]) {
  const [fileChooser] = await Promise.all([trigger.page().waitForEvent('filechooser'), trigger.click()]);
  await fileChooser.setFiles(
    files.map(({ name, text }) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) })),
  );
}

/** Clicks `trigger`, and resolves the file that it hands to the share sheet or the save dialog. */
export async function receiveFile(trigger: Locator): Promise<TextFile> {
  const [download] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Seeds the library through Import JSON, as `buildLibraryFile` describes, and ends on the Library tab. */
export async function importLibrary(page: Page, { backup, common, settings }: Messages, fileObject: object) {
  await openTab(page, common.tabs.Settings);
  await pickFiles(getRow(page, settings.importJson), buildLibraryFile(fileObject));
  const resultSheet = page.getByRole('dialog', { name: backup.report.importTitle });
  await expect(resultSheet.getByRole('group', { name: `${backup.report.failed}, 0` })).toBeVisible();
  await getButton(resultSheet, common.done).click();
  await openTab(page, common.tabs.Library);
}
