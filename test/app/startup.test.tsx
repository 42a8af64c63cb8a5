import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../../src/app/CrashBoundary';
import { flushUpdates } from '../support/clockHelpers';
import { createTestServices } from '../support/createTestServices';
import { pressButton, pressElement, sendAppToBackground } from '../support/eventHelpers';
import { renderApp } from '../support/renderApp';

async function renderAppWithOpenFailure() {
  const services = await createTestServices();
  services.openDatabase.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp(services);
}

it('shows an error in place of the Library when the database fails to open', async () => {
  await renderAppWithOpenFailure();

  expect(screen.getByRole('heading')).toHaveTextContent('Couldn’t open your library');
});

it('opens the database again on Retry', async () => {
  await renderAppWithOpenFailure();

  await pressButton('Retry');

  expect(screen.getByText('No snippets yet')).toBeOnTheScreen();
});

it('names the cause when the database is from a newer version', async () => {
  const services = await createTestServices();
  await services.database.executeStatement('PRAGMA user_version = 99');

  await renderApp(services);

  expect(screen.getByText('It was saved by a newer version of Snipwell. Update the app to open it.')).toBeOnTheScreen();
});

it('deletes the cached files of the previous launch', async () => {
  const services = await createTestServices();

  await renderApp(services);

  expect(services.fileSystem.clearCache).toHaveBeenCalledTimes(1);
});

it('runs a pending VACUUM when the app goes to the background', async () => {
  const services = await createTestServices();
  await services.database.executeStatement('UPDATE settings SET is_vacuum_pending = 1');
  await renderApp(services);

  await sendAppToBackground();
  await flushUpdates();

  expect(services.database.statements).toContain('VACUUM');
});

it('renders a crashed tree again on Retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  render(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  consoleError.mockRestore();
  Content.mockReturnValue(<Text>Recovered</Text>);

  pressElement(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
