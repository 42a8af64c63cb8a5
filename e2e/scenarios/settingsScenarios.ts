import { expect } from '@playwright/test';
import { getRow } from '../support/files';
import { getButton, openEmptyLibrary, openTab, setDatabaseMode } from '../support/preview';
import { dragFontSize } from '../support/settings';
import type { Scenario } from './scenario';

export const settingsScenarios: Record<string, Scenario> = {
  async settings({ page, messages, captureState }) {
    const { common, settings } = messages;
    await openEmptyLibrary(page);
    await openTab(page, common.tabs.Settings);
    await captureState('default');

    await dragFontSize(page, 24);
    await page.getByRole('radio', { name: common.colorNames['#f6a66f'] }).click();
    await captureState('large-code');

    await getRow(page, settings.language).click();
    await captureState('language');
    await page.keyboard.press('Escape');

    await getRow(page, settings.defaultView).click();
    await captureState('default-view');
    await page.keyboard.press('Escape');

    await page.getByRole('group', { name: `${settings.version}, ` }).scrollIntoViewIfNeeded();
    await captureState('data-and-about');

    await getRow(page, settings.licenses).click();
    await expect(page.getByRole('heading', { name: settings.licenses })).toBeVisible();
    await captureState('licenses');
  },

  async deleteAllData({ page, messages, captureState }) {
    const { backup, common, settings } = messages;
    await openEmptyLibrary(page);
    await openTab(page, common.tabs.Settings);
    await getRow(page, settings.deleteAllData).click();
    await captureState('unconfirmed');

    await page.getByRole('textbox').fill('DELETE');
    await captureState('confirmed');

    await setDatabaseMode(page, 'failing');
    await getButton(page, backup.deletion.confirm).click();
    await expect(page.getByText(backup.failure.deletionTitle)).toBeVisible();
    await captureState('error');
  },
};
