import { expect } from '@playwright/test';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, openTab } from '../support/preview';
import { captureErrorAndLoading } from './captureErrorAndLoading';
import type { Scenario } from './scenario';

export const taxonomyScenarios: Record<string, Scenario> = {
  async taxonomy({ page, messages, captureState }) {
    const { common, taxonomy } = messages;
    await openSampleLibrary(page);
    await openTab(page, common.tabs.Settings);
    await getButton(page, taxonomy.title).click();
    await expect(getCard(page, 'android')).toBeVisible();
    await captureState('tags');

    await getCard(page, 'android').click();
    await captureState('menu');

    await getButton(page, taxonomy.rename).click();
    await page.getByRole('textbox', { name: common.name }).fill('async');
    await captureState('rename');

    await getButton(page, taxonomy.rename).click();
    await expect(getButton(page, taxonomy.merge)).toBeVisible();
    await captureState('merge-offer');

    await getButton(page, common.cancel).click();
    await getButton(page, common.cancel).click();
    await getCard(page, 'android').click();
    await getButton(page, taxonomy.mergeAction).click();
    await captureState('merge-picker');

    await page.getByRole('radio', { name: /^a11y, / }).click();
    await captureState('merge');

    await getButton(page, common.cancel).click();
    await page.getByRole('searchbox', { name: taxonomy.tags.find }).fill('fortran');
    await captureState('no-match');

    await openTab(page, taxonomy.categories.title);
    await expect(getCard(page, 'Backend')).toBeVisible();
    await captureState('categories');

    await getCard(page, 'Backend').click();
    await getButton(page, common.delete).click();
    await captureState('delete');
  },

  async taxonomyEmpty({ page, messages, captureState }) {
    const { common, taxonomy } = messages;
    await openEmptyLibrary(page);
    await openTab(page, common.tabs.Settings);
    await captureErrorAndLoading({ page, messages, captureState }, () => getButton(page, taxonomy.title).click());
    await expect(page.getByText(taxonomy.tags.emptyTitle)).toBeVisible();
    await captureState('tags');
  },
};
