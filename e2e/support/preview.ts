import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { DATABASE_MODE_KEY } from '../../dev/databaseMode';

/** Also fails a test whose page throws an uncaught exception. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export async function openEmptyLibrary(page: Page) {
  await page.goto('/?frameless');
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function openSampleLibrary(page: Page) {
  await page.goto('/?frameless&sample');
  await expect(page.getByRole('tablist')).toBeVisible();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export function readClipboard(page: Page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function setDatabaseMode(page: Page, mode: 'normal' | 'slow' | 'failing') {
  await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), [DATABASE_MODE_KEY, mode]);
}

/** A card's label is its title, a comma and its language. */
export function getCard(page: Page, title: string) {
  const labelSelector = page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`);
  return page.getByRole('button').or(page.getByRole('checkbox')).and(labelSelector);
}

export async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}
