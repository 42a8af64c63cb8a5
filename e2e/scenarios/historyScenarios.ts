import { expect } from '@playwright/test';
import { getButton, getCard, openSampleLibrary } from '../support/preview';
import { captureErrorAndLoading } from './captureErrorAndLoading';
import type { Scenario } from './scenario';

export const historyScenarios: Record<string, Scenario> = {
  async history({ page, messages, captureState }) {
    const { common, history, snippet } = messages;
    await openSampleLibrary(page);
    await getCard(page, 'useDebounce hook').click();
    await getButton(page, common.moreActions).click();
    await captureErrorAndLoading({ page, messages, captureState }, () => getButton(page, snippet.history).click());
    await expect(getButton(page, new RegExp(history.firstVersion))).toBeVisible();
    await captureState('newest-version');

    await getButton(page, new RegExp(history.firstVersion)).click();
    await expect(page.getByRole('heading', { name: history.later })).toBeVisible();
    await captureState('first-version');

    await getButton(page, history.clear).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureState('clear');

    await getButton(page, common.clear).click();
    await expect(page.getByText(history.emptyTitle)).toBeVisible();
    await captureState('empty');
  },
};
