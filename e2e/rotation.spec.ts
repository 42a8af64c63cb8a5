import { expect } from '@playwright/test';
import { getVisibleTitles, scrollList } from './support/list';
import { getButton, getCard, openSampleLibrary, openTab, test, waitForPaint } from './support/preview';
import { dragFontSize } from './support/settings';

test.describe('a tablet that rotates with a snippet open', () => {
  test.use({ viewport: { width: 834, height: 1194 } });

  test.beforeEach(async ({ page }) => {
    await openSampleLibrary(page);
    await page.getByRole('radio', { name: 'List' }).click();
    await getCard(page, 'Undo last commit').click();
    await expect(getButton(page, 'Back')).toBeVisible();
    await page.setViewportSize({ width: 1194, height: 834 });
    await expect(getCard(page, 'Undo last commit')).toBeVisible();
  });

  test('shows the list and the detail side by side', async ({ page }) => {
    const card = await getCard(page, 'Undo last commit').boundingBox();
    const detailTitle = await page.getByRole('heading', { name: 'Undo last commit' }).boundingBox();

    expect(card!.x + card!.width).toBeLessThan(detailTitle!.x);
  });

  test('applies font size 20 to the card and to the detail', async ({ page }) => {
    await openTab(page, 'Settings');

    await dragFontSize(page, 20);

    await openTab(page, 'Library');
    await expect(page.getByText('# keep the changes').nth(0)).toHaveCSS('font-size', '20px');
    await expect(page.getByText('# keep the changes').nth(1)).toHaveCSS('font-size', '20px');
  });
});

for (const [width, height] of [
  [390, 844],
  [834, 1194],
]) {
  test(`rotating ${width}x${height} and back keeps the first visible card in view`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openSampleLibrary(page);
    await expect(getCard(page, 'useDebounce hook')).toBeVisible();
    await scrollList(page, 1_600);
    await expect(getCard(page, 'useDebounce hook')).not.toBeInViewport();
    const [firstTitle] = await getVisibleTitles(page);

    for (const size of [
      { width: height, height: width },
      { width, height },
    ]) {
      await page.setViewportSize(size);
      await waitForPaint(page);
      await expect(getCard(page, firstTitle)).toBeInViewport();
    }
  });
}
