import { expect, type Page } from '@playwright/test';
import { createSnippet } from './support/editor';
import { getCard, openEmptyLibrary, openSampleLibrary, openTab, test } from './support/preview';

/** The last of the 40 sample snippets for the query "e". */
const LAST_RESULT_TITLE = 'Confirm dialog without a library';

async function searchFor(page: Page, query: string) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search snippets' }).fill(query);
}

async function scrollToResult(page: Page, title: string) {
  await page.getByText(/^\d+ results$/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getCard(page, title)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('finds a snippet by terms from its description and its language', async ({ page }) => {
  await openEmptyLibrary(page);
  await createSnippet(page, { title: 'Revenue', code: 'SELECT 1;', language: 'SQL', description: 'An inner join' });
  await createSnippet(page, { title: 'Row count', code: 'SELECT count(*) FROM users;', language: 'SQL' });
  await createSnippet(page, { title: 'Comma list', code: '", ".join(names)', language: 'Python' });

  await searchFor(page, 'join sql');

  await expect(page.getByText('1 result', { exact: true })).toBeVisible();
  await expect(getCard(page, 'Revenue')).toBeVisible();
});

test('scrolls the detail to a match on line 300', async ({ page }) => {
  const fillerLines = 'pass\n'.repeat(299);
  await openEmptyLibrary(page);
  await createSnippet(page, { title: 'Long module', code: `${fillerLines}needle = 1\n${fillerLines}` });
  await searchFor(page, 'needle');

  await getCard(page, 'Long module').click();

  await expect(page.getByRole('heading', { name: 'Long module' })).toBeVisible();
  await expect(page.getByText('300', { exact: true }).filter({ visible: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('needle', { exact: true }).filter({ visible: true })).toBeInViewport({ ratio: 1 });
});

test('loads the next page at the end of the list', async ({ page }) => {
  await openSampleLibrary(page);
  await searchFor(page, 'e');

  await scrollToResult(page, LAST_RESULT_TITLE);

  await expect(getCard(page, LAST_RESULT_TITLE)).toBeInViewport();
});

test('returns to the top of the list when the query changes', async ({ page }) => {
  await openSampleLibrary(page);
  await searchFor(page, 'e');
  await scrollToResult(page, LAST_RESULT_TITLE);

  await page.getByRole('searchbox').fill('t');

  await expect(page.getByText(/^\d+ results$/)).toBeInViewport();
});
