import { expect } from '@playwright/test';
import { en } from '../src/i18n/en';
import { importLibrary } from './support/files';
import { getButton, getCard, openEmptyLibrary, openTab, test } from './support/preview';

test('a match far down and to the right stays in view through wrapping, full screen and rotation', async ({ page }) => {
  const line = 'word '.repeat(20);
  const match = page.getByText('needle', { exact: true }).filter({ visible: true });
  await openEmptyLibrary(page);
  const code = `${line}\n`.repeat(299) + `${line}needle\n` + `${line}\n`.repeat(300);
  await importLibrary(page, en, { snippets: [{ title: 'Notes', code }] });
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('needle');

  await getCard(page, 'Notes').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await expect(match).toBeInViewport();

  await page.getByRole('switch', { name: 'Wrap lines' }).click();
  await expect(match).toBeInViewport();

  await getButton(page, 'Full screen').click();
  await expect(getButton(page, 'Share')).toBeHidden();
  await expect(match).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(match).toBeInViewport();
});
