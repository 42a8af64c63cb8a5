import { screen } from '@testing-library/react-native';
import { pressBackButton, pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderLibrary } from '../../support/renderApp';
import { PHONE, resizeWindow, TABLET_LANDSCAPE, TABLET_PORTRAIT } from '../../support/windowHelpers';

async function renderOpenSnippet(windowSize: typeof TABLET_PORTRAIT) {
  const services = await renderLibrary([{ title: 'Build' }], windowSize);
  await pressButton('Build, Python');
  return services;
}

it('shows a prompt in the detail pane until a snippet is opened', async () => {
  await renderLibrary([{}], TABLET_LANDSCAPE);

  expect(screen.getByText('No snippet open')).toBeOnTheScreen();
});

it('marks the card of the open snippet', async () => {
  await renderOpenSnippet(TABLET_LANDSCAPE);

  expect(screen.getByRole('button', { name: 'Build, Python' })).toBeSelected();
});

it('covers the list with the detail in portrait', async () => {
  await renderOpenSnippet(TABLET_PORTRAIT);

  expect(getListedTitles()).toEqual([]);
});

it('returns to the list on Android Back in portrait', async () => {
  const services = await renderOpenSnippet(TABLET_PORTRAIT);

  await pressBackButton(services);

  expect(getListedTitles()).toEqual(['Build']);
});

it('returns to the list on a press of its tab in portrait', async () => {
  await renderOpenSnippet(TABLET_PORTRAIT);

  await pressTab('Library');

  expect(getListedTitles()).toEqual(['Build']);
});

it('keeps the snippet open when the window becomes as narrow as a phone', async () => {
  await renderOpenSnippet(TABLET_LANDSCAPE);

  await resizeWindow(PHONE);

  expect(screen.getByRole('heading', { name: 'Build' })).toBeOnTheScreen();
});

it('keeps the state of the detail across a rotation', async () => {
  await renderOpenSnippet(TABLET_PORTRAIT);
  await pressControl('switch', 'Wrap lines');

  await resizeWindow(TABLET_LANDSCAPE);

  expect(screen.getByRole('switch', { name: 'Wrap lines' })).toBeChecked();
});

it('keeps a sheet open across a rotation', async () => {
  await renderOpenSnippet(TABLET_PORTRAIT);
  await pressButton('More actions');

  await resizeWindow(TABLET_LANDSCAPE);

  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
});

it('empties the detail pane when a bulk action deletes its snippet', async () => {
  await renderOpenSnippet(TABLET_LANDSCAPE);
  await pressButton('Select snippets');
  await pressButton('Select all');

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No snippet open')).toBeOnTheScreen();
});
