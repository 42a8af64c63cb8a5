import { expect } from '@playwright/test';
import { getButton, getCard, openSampleLibrary } from '../support/preview';
import { captureErrorAndLoading } from './captureErrorAndLoading';
import type { Scenario } from './scenario';

export const snippetScenarios: Record<string, Scenario> = {
  async detail({ page, messages, captureState }) {
    const { common, snippet } = messages;
    await openSampleLibrary(page);
    await expect(getCard(page, 'useDebounce hook')).toBeVisible();

    await captureErrorAndLoading({ page, messages, captureState }, () => getCard(page, 'useDebounce hook').click());
    await expect(getButton(page, snippet.fullScreen)).toBeVisible();
    await captureState('content');

    await getButton(page, snippet.fullScreen).click();
    await page.getByRole('switch', { name: snippet.wrapLines }).click();
    await captureState('full-screen-wrapped');
    await getButton(page, common.back).click();

    await getButton(page, common.moreActions).click();
    await captureState('menu');
    await getButton(page, common.delete).click();
    await captureState('delete-confirmation');
    await getButton(page, common.delete).click();
    await expect(getButton(page, snippet.edit)).toBeHidden();
    await expect(getButton(page, common.undo)).toBeVisible();
    await captureState('undo');
  },

  async selection({ page, messages, captureState }) {
    const { common, library, selection } = messages;
    await openSampleLibrary(page);
    await getButton(page, selection.start).click();
    await captureState('none');

    await getCard(page, 'Undo last commit').click();
    await captureState('one');

    await getButton(page, selection.addToCollection).click();
    await expect(page.getByRole('radio').first()).toBeVisible();
    await captureState('collection-picker');
    await page.keyboard.press('Escape');

    await getButton(page, selection.addTag).click();
    await page.getByRole('searchbox').fill('e/mail');
    await getButton(page, common.createNamed('e/mail')).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState('invalid-tag');
    await page.keyboard.press('Escape');

    await page.getByRole('checkbox', { name: library.favorites }).click();
    await getButton(page, selection.start).click();
    await getButton(page, selection.selectAll).click();
    await getButton(page, selection.favorite).click();
    await expect(page.getByText(library.noFavoritesTitle)).toBeVisible();
    await captureState('no-favorites');
  },
};
