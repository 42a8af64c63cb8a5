import { expect } from '@playwright/test';
import { en } from '../src/i18n/en';
import { getRow, importLibrary } from './support/files';
import { openEmptyLibrary, openTab, test } from './support/preview';
import { dragFontSize } from './support/settings';

test('dragging the slider resizes the code in the Library', async ({ page }) => {
  await openEmptyLibrary(page);
  await importLibrary(page, en, { snippets: [{ title: 'Note', code: 'card code' }] });
  await page.getByRole('radio', { name: 'List' }).click();
  await openTab(page, 'Settings');

  await dragFontSize(page, 20);

  await openTab(page, 'Library');
  await expect(page.getByText('card code')).toHaveCSS('font-size', '20px');
});

test.describe('on a Chinese device', () => {
  test.use({ locale: 'zh-CN' });

  test('the Language row overrides the device language', async ({ page }) => {
    await openEmptyLibrary(page);
    await openTab(page, '设置');

    await getRow(page, '语言').click();
    await page.getByRole('radio', { name: 'English' }).click();

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});
