import { expect } from '@playwright/test';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, setDatabaseMode } from '../support/preview';
import type { Scenario } from './scenario';

export const libraryScenarios: Record<string, Scenario> = {
  async startup({ page, messages, captureState }) {
    await openEmptyLibrary(page);
    await expect(page.getByText(messages.library.emptyTitle)).toBeVisible();
    await captureState('empty-library');

    await setDatabaseMode(page, 'failing');
    await page.reload();
    await expect(page.getByText(messages.startup.openFailedTitle)).toBeVisible();
    await captureState('error');

    await setDatabaseMode(page, 'slow');
    await getButton(page, messages.common.retry).click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState('loading');
  },

  async library({ page, messages, captureState }) {
    const { common, library, snippet } = messages;
    await openSampleLibrary(page);
    await expect(getCard(page, 'useDebounce hook')).toBeVisible();
    await captureState('grid');

    await page.getByRole('radio', { name: common.viewModes.list }).click();
    await getButton(page, snippet.actionOn(snippet.copy, 'useDebounce hook')).click();
    await expect(page.getByRole('status')).toBeVisible();
    await captureState('list-after-copy');

    await getButton(page, library.sortedBy(common.sortModes.recent)).click();
    await captureState('sort-menu');
    await page.keyboard.press('Escape');

    await setDatabaseMode(page, 'failing');
    await page.getByRole('checkbox', { name: library.favorites }).click();
    await expect(page.getByText(common.readFailedTitle)).toBeVisible();
    await captureState('error');
  },
};
