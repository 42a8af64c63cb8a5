import { fireEvent, screen } from '@testing-library/react-native';
import type { SnippetInput } from '../../../src/domain/snippet';
import type { TestServices } from '../../support/createTestServices';
import { pressButton, pressTab } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderLibrary } from '../../support/renderApp';

/** Starts the app on a library of these snippets, and opens the Settings tab. */
export async function renderSettings(inputs: Partial<SnippetInput>[] = []) {
  const services = await renderLibrary(inputs);
  await pressTab('Settings');
  return services;
}

/** Opens the Library tab. */
export async function readLibraryTitles() {
  await pressTab('Library');
  return getListedTitles().sort();
}

/** Presses a button that opens the document picker, and picks a file with this content. */
export async function pickFile({ documentPicker }: TestServices, buttonName: string, content: string | Uint8Array) {
  documentPicker.queueDocuments({ name: 'library (1).json', content });
  await pressButton(buttonName);
}

export function moveSlider(fontSize: number) {
  fireEvent(screen.getByTestId('fontSizeSlider', { includeHiddenElements: true }), 'valueChange', fontSize);
}

/** The labels of the count tiles of a result or preview sheet. */
export function getCountLabels() {
  const tiles = screen.getAllByLabelText(/^(Added|Updated|Skipped|Failed|New|To skip|Invalid), /);
  return tiles.map(tile => tile.props['aria-label']);
}
