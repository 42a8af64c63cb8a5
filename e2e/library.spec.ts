import { expect, type Page } from '@playwright/test';
import { en } from '../src/i18n/en';
import { createSnippet } from './support/editor';
import { buildFileSnippets, importLibrary } from './support/files';
import { getVisibleTitles, scrollList } from './support/list';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, test } from './support/preview';

async function selectSort(page: Page, sortName: string) {
  await getButton(page, /^Sort by: /).click();
  await page.getByRole('radio', { name: sortName }).click();
}

test('a pinned snippet comes first under every sort', async ({ page }) => {
  await openEmptyLibrary(page);
  for (const title of ['Zebra', 'Apple', 'Mango']) {
    await createSnippet(page, { title, code: 'pass' });
  }
  await getButton(page, 'Copy: Mango').click();

  await getButton(page, 'Pin: Zebra').click();

  await expect.poll(() => getVisibleTitles(page)).toEqual(['Zebra', 'Mango', 'Apple']);
  await selectSort(page, 'Title A–Z');
  await expect.poll(() => getVisibleTitles(page)).toEqual(['Zebra', 'Apple', 'Mango']);
  await selectSort(page, 'Most copied');
  await expect.poll(() => getVisibleTitles(page)).toEqual(['Zebra', 'Mango', 'Apple']);
});

test('Most copied lists 3 copies above 1', async ({ page }) => {
  await openEmptyLibrary(page);
  await createSnippet(page, { title: 'A', code: 'pass' });
  await createSnippet(page, { title: 'B', code: 'pass' });
  for (const title of ['A', 'A', 'A', 'B']) {
    await getButton(page, `Copy: ${title}`).click();
  }

  await selectSort(page, 'Most copied');

  await expect.poll(() => getVisibleTitles(page)).toEqual(['A', 'B']);
});

test('scrolling shows every snippet of a library of several pages', async ({ page }) => {
  await page.setViewportSize({ width: 834, height: 1194 });
  await openEmptyLibrary(page);
  await importLibrary(page, en, { snippets: buildFileSnippets('Snippet', 170) });
  const seenTitles = new Set<string>();

  await expect(async () => {
    (await getVisibleTitles(page)).forEach(title => seenTitles.add(title));
    await scrollList(page, 450);
    expect(seenTitles.size).toBe(170);
  }).toPass({ intervals: [0] });
});

test('the second tap of a double tap reaches no control', async ({ page }) => {
  await openSampleLibrary(page);
  const { x, y } = (await getButton(page, 'Pin: Top customers').boundingBox())!;
  // The stopped clock keeps both taps within the interval, however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.click(x + 24, y + 24);

  const tappedControl = await page.evaluate(
    point => document.elementFromPoint(point.x + 24, point.y + 24)!.closest('[role=button]'),
    { x, y },
  );

  expect(tappedControl).toBeNull();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openSampleLibrary(page);
  await getButton(page, 'Sort by: Recent').click();
  await page.getByRole('heading', { name: 'Sort by' }).hover();

  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a desktop window shows the app in a frame that can load the sample library', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await expect(app.getByText('No snippets yet')).toBeVisible();

  await getButton(page, 'Load sample library').click();

  await expect(app.getByText('useDebounce hook')).toBeVisible();
});

test('a second tab says that the preview is already open', async ({ page, context }) => {
  await openSampleLibrary(page);
  await expect(getCard(page, 'useDebounce hook')).toBeVisible();
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText('The preview is open in another tab.')).toBeVisible();
});
