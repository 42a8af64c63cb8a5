import { screen } from '@testing-library/react-native';
import type { SnippetInput } from '../../../src/domain/snippet';
import { flushUpdates } from '../../support/clockHelpers';
import type { TestServices } from '../../support/createTestServices';
import { enterText, pressButton, pressElement } from '../../support/eventHelpers';
import { renderLibrary } from '../../support/renderApp';
import { PHONE } from '../../support/windowHelpers';

export async function pressNewSnippet() {
  pressElement(screen.getAllByRole('button', { name: 'New snippet' })[0]);
  await flushUpdates();
}

export async function openNewSnippet(windowSize = PHONE) {
  const services = await renderLibrary([], windowSize);
  await pressNewSnippet();
  return services;
}

export async function openStoredSnippet(input: Partial<SnippetInput> = {}) {
  const services = await renderLibrary([{ ...input, title: 'Stored' }]);
  await pressButton(/^Stored, /);
  await pressButton('Edit');
  return { ...services, snippetId: services.snippetIds[0] };
}

export async function fillRequiredFields() {
  await enterText('Title', 'Typed title');
  await enterText('Code', 'typed code');
}

export async function pasteText({ clipboard }: TestServices, text: string) {
  clipboard.text = text;
  await pressButton('Paste');
}

export async function readSnippets({ repository }: TestServices) {
  const snippetIds = await repository.snippets.listSnippetIds({ collectionId: null, favoritesOnly: false });
  return Promise.all(snippetIds.sort().map(snippetId => repository.snippets.getSnippet(snippetId)));
}
