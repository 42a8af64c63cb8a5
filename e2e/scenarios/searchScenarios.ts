import { expect } from '@playwright/test';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, openTab, setDatabaseMode } from '../support/preview';
import type { Scenario } from './scenario';

export const searchScenarios: Record<string, Scenario> = {
  async search({ page, messages, captureState }) {
    const { common, search, snippet } = messages;
    const searchField = page.getByRole('searchbox', { name: search.placeholder });
    await openSampleLibrary(page);
    await openTab(page, common.tabs.Search);
    await expect(page.getByText(search.recentlyCopied)).toBeVisible();
    await captureState('suggestions');

    await searchField.fill('fortran');
    await expect(page.getByText(common.noMatch('fortran'))).toBeVisible();
    await captureState('no-match');

    await searchField.fill('join sql');
    await expect(page.getByText(search.resultCount(4))).toBeVisible();
    await captureState('results');

    await setDatabaseMode(page, 'failing');
    await searchField.fill('join sql users');
    await expect(page.getByText(search.failedTitle)).toBeVisible();
    await captureState('error');

    await setDatabaseMode(page, 'normal');
    await searchField.fill('join');
    await expect(page.getByText(search.failedTitle)).toBeHidden();
    await getCard(page, 'Top customers').click();
    await expect(getButton(page, snippet.share)).toBeVisible();
    await captureState('open-result');
  },

  async searchFilters({ page, messages, captureState }) {
    const { common, library, search } = messages;
    await openSampleLibrary(page);
    await openTab(page, common.tabs.Search);
    await getButton(page, search.filters.languages.title).click();
    await page.getByRole('checkbox', { name: /^Python, / }).click();
    await page.getByRole('checkbox', { name: /^Bash, / }).click();
    await captureState('picker');

    await getButton(page, common.done).click();
    await getButton(page, search.filters.categoryIds.title).click();
    await page.getByRole('checkbox', { name: /^Algorithms, / }).click();
    await getButton(page, common.done).click();
    await expect(getCard(page, 'Binary search')).toBeVisible();
    await captureState('results');

    await getButton(page, search.filters.tags.title).click();
    await page.getByRole('checkbox', { name: /^a11y, / }).click();
    await getButton(page, common.done).click();
    await page.getByRole('checkbox', { name: library.favorites }).click();
    await expect(page.getByText(search.noFilterMatchTitle)).toBeVisible();
    await captureState('no-match');
  },

  async searchEmpty({ page, messages, captureState }) {
    const { common, search } = messages;
    await openEmptyLibrary(page);
    await setDatabaseMode(page, 'slow');
    await openTab(page, common.tabs.Search);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState('loading');

    await expect(page.getByText(search.emptyTitle)).toBeVisible();
    await captureState('start');

    await getButton(page, search.filters.tags.title).click();
    await expect(page.getByText(search.filters.tags.empty)).toBeVisible();
    await captureState('picker');
  },
};
