import { fireEvent, screen } from '@testing-library/react-native';
import type { DraftContent, SnippetInput } from '../../../src/domain/snippet';
import { buildSnippetInput } from '../../fakes/buildSnippetInput';
import {
  enterText,
  flushUpdates,
  PHONE,
  pressButton,
  pressElement,
  renderLibrary,
  type TestServices,
} from '../../support/renderApp';

export function buildDraft(overrides: Partial<DraftContent> = {}): DraftContent {
  return { ...buildSnippetInput(), pendingTag: '', isLanguageChosen: true, ...overrides };
}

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

export async function sendInputEvent(label: string, eventName: string, nativeEvent = {}) {
  fireEvent(screen.getByLabelText(label), eventName, { nativeEvent });
  await flushUpdates();
}

export async function pasteText({ clipboard }: TestServices, text: string) {
  clipboard.text = text;
  await pressButton('Paste');
}

export async function readSnippets({ repository }: TestServices) {
  const snippetIds = await repository.snippets.listSnippetIds({ collectionId: null, favoritesOnly: false });
  return Promise.all(snippetIds.sort().map(snippetId => repository.snippets.getSnippet(snippetId)));
}
