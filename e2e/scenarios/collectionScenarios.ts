import { expect } from '@playwright/test';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, openTab } from '../support/preview';
import { captureErrorAndLoading } from './captureErrorAndLoading';
import type { Scenario } from './scenario';

export const collectionScenarios: Record<string, Scenario> = {
  async collections({ page, messages, captureState }) {
    const { collections, common, search } = messages;
    await openSampleLibrary(page);
    await openTab(page, common.tabs.Collections);
    await expect(getCard(page, 'Data work')).toBeVisible();
    await captureState('grid');

    await getCard(page, 'Data work').click();
    await expect(getCard(page, 'Top customers')).toBeVisible();
    await captureState('detail');

    await getButton(page, collections.addSnippets).click();
    await getCard(page, 'Undo last commit').click();
    await captureState('add-snippets');

    await page.getByRole('searchbox', { name: search.placeholder }).fill('fortran');
    await expect(page.getByText(common.noMatch('fortran'))).toBeVisible();
    await captureState('add-snippets-no-match');

    await getButton(page, common.cancel).click();
    await getButton(page, collections.actions).click();
    await captureState('menu');

    await getButton(page, collections.edit).click();
    await page.getByRole('textbox', { name: common.name }).fill('deploy');
    await getButton(page, common.save).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await captureState('name-taken');

    await getButton(page, common.cancel).click();
    await getButton(page, collections.actions).click();
    await getButton(page, common.delete).click();
    await captureState('delete');
  },

  async collectionsEmpty({ page, messages, captureState }) {
    const { collections, common, library } = messages;
    const name = 'Infrastructure and release automation';
    await openEmptyLibrary(page);
    await captureErrorAndLoading({ page, messages, captureState }, () => openTab(page, common.tabs.Collections));
    await expect(page.getByText(collections.emptyMessage)).toBeVisible();
    await captureState('start');

    await getButton(page, collections.createFirst).click();
    await page.getByRole('textbox', { name: common.name }).fill(name);
    await captureState('create');

    await getButton(page, collections.create).click();
    await expect(getCard(page, name)).toBeVisible();
    await captureState('grid');

    await getCard(page, name).click();
    await expect(page.getByText(collections.noSnippetsTitle)).toBeVisible();
    await captureState('detail');

    await getButton(page, collections.addSnippets).click();
    await expect(page.getByRole('heading', { name: library.emptyTitle })).toBeVisible();
    await captureState('add-snippets');
  },
};
