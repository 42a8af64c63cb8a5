import { expect } from '@playwright/test';
import { createSnippet, getField } from './support/editor';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, openTab, test } from './support/preview';

test('keeps the snippets of a deleted collection', async ({ page }) => {
  await openEmptyLibrary(page);
  await createSnippet(page, { title: 'List files', code: 'ls -la' });
  await createSnippet(page, { title: 'Disk usage', code: 'du -sh .' });
  await openTab(page, 'Collections');
  await getButton(page, 'New collection').click();
  await getField(page, 'Name').fill('Shell');
  await getField(page, 'Name').press('Enter');
  await getCard(page, 'Shell').click();
  await getButton(page, 'Add snippets').click();
  await getCard(page, 'List files').click();
  await getCard(page, 'Disk usage').click();
  await getButton(page, 'Add 2 snippets').click();
  await expect(getButton(page, 'Copy: List files')).toBeVisible();

  await getButton(page, 'Collection actions').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Its 2 snippets will stay in your library.')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Group snippets by project, language or topic.')).toBeVisible();
  await openTab(page, 'Library');
  await expect(getCard(page, 'List files')).toBeVisible();
  await expect(getCard(page, 'Disk usage')).toBeVisible();
});

test('opens the menu, and not the collection, on a long press', async ({ page }) => {
  await openSampleLibrary(page);
  await openTab(page, 'Collections');

  await getCard(page, 'Deploy').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Rename or change color')).toBeVisible();
  await page.mouse.up();

  await getButton(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Collections' })).toBeVisible();
});
