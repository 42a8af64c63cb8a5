import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { colors } from '../../../src/shared/theme/tokens';
import type { FakeDatabase } from '../../fakes/createFakeDatabase';
import { flushUpdates } from '../../support/clockHelpers';
import { enterText, pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { renderLibrary } from '../../support/renderApp';

export const RANKING_SQL = /^WITH matched/;

export async function renderSearch(...args: Parameters<typeof renderLibrary>) {
  const services = await renderLibrary(...args);
  await pressTab('Search');
  return services;
}

export async function enterQuery(query: string) {
  await enterText('Search snippets', query);
  await flushUpdates();
}

export async function selectFilterValues(filterName: string, optionLabels: string[]) {
  await pressButton(filterName);
  for (const optionLabel of optionLabels) {
    await pressControl('checkbox', optionLabel);
  }
  await pressButton('Done');
}

export function countSearches(database: FakeDatabase) {
  return database.statements.filter(sql => RANKING_SQL.test(sql)).length;
}

export function getMarkedTexts() {
  return screen
    .getAllByText(/./)
    .filter(text => StyleSheet.flatten(text.props.style)?.backgroundColor === colors.matchBackground)
    .map(text => text.props.children);
}
