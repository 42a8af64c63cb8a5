import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createTestServices } from '../../support/createTestServices';
import { pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { renderApp, renderLibrary } from '../../support/renderApp';
import { seedSnippets } from '../../support/seedSnippets';
import { renderSettings } from '../settings/settingsHelpers';

function getFileTitles({ text }: { text: string }) {
  return JSON.parse(text)
    .snippets.map(snippet => snippet.title)
    .sort();
}

function advanceDays(dayCount: number) {
  jest.setSystemTime(addDays(Date.now(), dayCount));
}

describe('export', () => {
  it('shares a dated file', async () => {
    const { shareSheet } = await renderSettings([{}]);

    await pressButton('Export JSON');

    expect(shareSheet.sharedFiles).toMatchObject([{ name: 'library-2027-01-08.json' }]);
  });

  it('does not claim that the shared file was saved', async () => {
    await renderSettings([{}]);

    await pressButton('Export JSON');

    expect(screen.queryByRole('status')).toBeNull();
  });

  it('shows no progress dialog under the share sheet', async () => {
    const { shareSheet } = await renderSettings([{}]);
    shareSheet.shareFile.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Export JSON');

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('holds the whole library while the Favorites filter is on', async () => {
    const { shareSheet } = await renderLibrary([{ title: 'Starred' }, { title: 'Other' }]);
    await pressButton('Add to favorites: Starred');
    await pressControl('checkbox', 'Favorites');
    await pressTab('Settings');

    await pressButton('Export JSON');

    expect(getFileTitles(shareSheet.sharedFiles[0])).toEqual(['Other', 'Starred']);
  });

  it('holds only the selected snippets in selection mode', async () => {
    const { shareSheet } = await renderLibrary([{ title: 'Selected' }, { title: 'Other' }]);
    await pressButton('Select snippets');
    await pressControl('checkbox', /^Selected, /);

    await pressButton('Export');

    expect(shareSheet.sharedFiles.map(file => [file.name, getFileTitles(file)])).toEqual([
      ['snippets-2027-01-08.json', ['Selected']],
    ]);
  });

  it('says that nothing changed when the file cannot be written', async () => {
    const { fileSystem } = await renderSettings([{}]);
    fileSystem.appendText.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Export JSON');

    expect(screen.getByLabelText('Couldn’t export')).toHaveTextContent(/Nothing was changed\./);
  });
});

describe('backup', () => {
  it('confirms a saved file', async () => {
    await renderSettings([{}]);

    await pressButton('Backup, Never');

    expect(screen.getByRole('status')).toHaveTextContent('Backup saved');
  });

  it('shows the age of the last backup whenever the tab is opened', async () => {
    await renderSettings([{}]);
    await pressButton('Backup, Never');
    await pressTab('Library');

    advanceDays(12);
    await pressTab('Settings');

    expect(screen.getByRole('button', { name: 'Backup, 12 days ago' })).toBeOnTheScreen();
  });

  it('does not count when the save dialog is canceled', async () => {
    const { documentPicker } = await renderSettings([{}]);
    documentPicker.saveFile.mockResolvedValueOnce('canceled');

    await pressButton('Backup, Never');

    expect(screen.queryByRole('status')).toBeNull();
    expect(screen.getByRole('button', { name: 'Backup, Never' })).toBeOnTheScreen();
  });

  it('shows an error when the save dialog fails', async () => {
    const { documentPicker } = await renderSettings([{}]);
    documentPicker.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Backup, Never');

    expect(screen.getByRole('heading')).toHaveTextContent('Couldn’t save the backup');
  });
});

describe('backup reminder', () => {
  async function renderAfterDays(snippetCount: number, dayCount: number) {
    const services = await createTestServices();
    await seedSnippets(services.repository, Array(snippetCount).fill({}));
    advanceDays(dayCount);
    await renderApp(services);
    return services;
  }

  function isReminderShown() {
    return screen.queryByText('Time for a backup') !== null;
  }

  it.each([
    [true, 10, 30],
    [false, 9, 30],
    [false, 10, 29],
  ])('has visibility %s with %d snippets, %d days after the first launch', async (expected, snippetCount, dayCount) => {
    await renderAfterDays(snippetCount, dayCount);

    expect(isReminderShown()).toBe(expected);
  });

  it.each(['Back up', 'Dismiss the backup reminder'])('disappears after "%s"', async buttonName => {
    await renderAfterDays(10, 30);

    await pressButton(buttonName);

    expect(isReminderShown()).toBe(false);
  });

  it('stays when the backup is canceled', async () => {
    const { documentPicker } = await renderAfterDays(10, 30);
    documentPicker.saveFile.mockResolvedValueOnce('canceled');

    await pressButton('Back up');

    expect(isReminderShown()).toBe(true);
  });
});
