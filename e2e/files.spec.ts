import { expect, type Page } from '@playwright/test';
import { en } from '../src/i18n/en';
import { createSnippet } from './support/editor';
import { buildFileSnippets, buildLibraryFile, getRow, importLibrary, pickFiles, receiveFile } from './support/files';
import { getButton, openEmptyLibrary, openTab, readClipboard, test } from './support/preview';
import { dragFontSize } from './support/settings';

const ORIGINAL_TITLES = ['Original 1', 'Original 2', 'Original 3', 'Original 4', 'Original 5'];

async function openOriginalLibrary(page: Page) {
  await openEmptyLibrary(page);
  await importLibrary(page, en, { snippets: buildFileSnippets('Original', 5) });
  await openTab(page, 'Settings');
}

async function expectLibraryTitles(page: Page, expectedTitles: string[]) {
  await openTab(page, 'Library');
  const copyButtons = getButton(page, /^Copy: /);
  await expect
    .poll(() => copyButtons.evaluateAll(buttons => buttons.map(button => button.ariaLabel).sort()))
    .toEqual(expectedTitles.map(title => `Copy: ${title}`));
}

function getGroup(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/**
 * Runs in the page. Keeps the COMMIT of a restore from the database worker, and logs "COMMIT dropped" in its place.
 * Also shrinks the page cache, so that uncommitted pages reach the disk.
 */
function dropRestoreCommit() {
  const { postMessage } = Worker.prototype;
  let isRestoring = false;
  Worker.prototype.postMessage = function ({ sql, parameters }) {
    isRestoring ||= sql === 'DELETE FROM snippet';
    if (isRestoring && sql === 'COMMIT') {
      console.info('COMMIT dropped');
    } else {
      postMessage.call(this, { sql: sql.replace(/^PRAGMA cache_size.*/, 'PRAGMA cache_size = 50'), parameters });
    }
  };
}

test('importing an export skips all of its snippets', async ({ page }) => {
  await openOriginalLibrary(page);
  const exportFile = await receiveFile(getRow(page, 'Export JSON'));

  await pickFiles(getRow(page, 'Import JSON'), exportFile);

  await expect(getGroup(page, 'Added, 0')).toBeVisible();
  await expect(getGroup(page, 'Skipped, 5')).toBeVisible();
  await getButton(page, 'Done').click();
  await expectLibraryTitles(page, ORIGINAL_TITLES);
});

test('a restore replaces the library and the settings', async ({ page }) => {
  await openOriginalLibrary(page);
  await dragFontSize(page, 16);
  await page.getByRole('radio', { name: 'Violet' }).click();
  const backupFile = await receiveFile(getRow(page, 'Backup'));
  await dragFontSize(page, 22);
  await page.getByRole('radio', { name: 'Green' }).click();
  await importLibrary(page, en, { snippets: buildFileSnippets('Later', 2) });
  await openTab(page, 'Settings');

  await pickFiles(getRow(page, 'Restore'), backupFile);
  await expect(getGroup(page, 'On this device, 7 snippets')).toBeVisible();
  await getButton(page, 'Replace').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '16 pt');
  await expect(page.getByRole('radio', { name: 'Violet' })).toBeChecked();
  await expectLibraryTitles(page, ORIGINAL_TITLES);
});

test('an unrelated JSON file is refused and changes nothing', async ({ page }) => {
  await openOriginalLibrary(page);

  await pickFiles(getRow(page, 'Import JSON'), { name: 'package.json', text: '{ "name": "example" }' });

  await expect(page.getByText('Not a valid snippet file.', { exact: true })).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expectLibraryTitles(page, ORIGINAL_TITLES);
});

test('create, search, export and restore work offline, without a request', async ({ page, context }) => {
  await openEmptyLibrary(page);
  // A phone has the fonts in its bundle, whereas a browser fetches each on first use.
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  await context.setOffline(true);
  const requestUrls: string[] = [];
  context.on('request', request => requestUrls.push(request.url()));

  await createSnippet(page, { title: 'Top customers', code: 'SELECT name FROM customers;' });
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('customers');
  await expect(page.getByText('1 result', { exact: true })).toBeVisible();

  await openTab(page, 'Settings');
  const exportFile = await receiveFile(getRow(page, 'Export JSON'));
  expect(JSON.parse(exportFile.text).snippets).toMatchObject([{ title: 'Top customers' }]);

  await pickFiles(getRow(page, 'Restore'), await receiveFile(getRow(page, 'Backup')));
  await getButton(page, 'Replace').click();
  await getButton(page, 'Done').click();
  await expectLibraryTitles(page, ['Top customers']);
  expect(requestUrls).toEqual([]);
});

test('closing the app before a large restore commits leaves the old library whole', async ({ playwright }) => {
  // Only a persistent profile keeps the database in a file on disk.
  const launchBrowser = () => playwright.chromium.launchPersistentContext(test.info().outputPath('profile'));
  const snippets = buildFileSnippets('Restored', 5_000);
  const page = await (await launchBrowser()).newPage();
  await page.addInitScript(dropRestoreCommit);
  await openOriginalLibrary(page);
  const backupBefore = await receiveFile(getRow(page, 'Backup'));
  await pickFiles(getRow(page, 'Restore'), buildLibraryFile({ kind: 'backup', snippets, settings: { fontSize: 24 } }));

  await Promise.all([
    page.waitForEvent('console', message => message.text() === 'COMMIT dropped'),
    getButton(page, 'Replace').click(),
  ]);
  await page.context().close();

  const reopenedPage = await (await launchBrowser()).newPage();
  await openEmptyLibrary(reopenedPage);
  await openTab(reopenedPage, 'Settings');
  const backupAfter = await receiveFile(getRow(reopenedPage, 'Backup'));
  await reopenedPage.context().close();
  expect(JSON.parse(backupAfter.text)).toEqual({ ...JSON.parse(backupBefore.text), exportedAt: expect.any(String) });
});

test('VS Code snippets are previewed, imported and copied as plain code', async ({ page }) => {
  const text = `{
    // Comments and trailing commas are valid in this file.
    "Dump this": { "prefix": "dump", "body": ["var_dump(\\\\$this);$0"], },
  }`;
  await openEmptyLibrary(page);
  await getButton(page, 'Import from another app').click();

  await pickFiles(getRow(page, 'VS Code'), { name: 'php.json', text });
  await expect(page.getByRole('dialog', { name: 'Import 1 snippet?' })).toContainText('PHP');
  await getButton(page, 'Import').click();
  await expect(getGroup(page, 'Added, 1')).toBeVisible();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Copy: Dump this').click();

  await expect.poll(() => readClipboard(page)).toBe('var_dump($this);');
});
