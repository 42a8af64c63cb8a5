import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../support/clockHelpers';
import { enterText, pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { renderLibrary } from '../../support/renderApp';
import { getCountLabels, moveSlider, pickFile, readLibraryTitles, renderSettings } from '../settings/settingsHelpers';
import { buildFileSnippets, buildFileText } from './operations/operationHelpers';

const STORED_SNIPPETS = [{ title: 'Stored' }];
const BACKUP_SETTINGS = { fontSize: 20, accentColor: '#bc9cff', viewMode: 'list', sortMode: 'title' };
const SNIPPETS_WITH_INVALID_ITEM = [...buildFileSnippets(1), { title: 'Nginx', code: '' }];

function buildBackupText(members: object = {}) {
  const exportedAt = new Date(2026, 11, 12, 9, 14).toISOString();
  return buildFileText({
    kind: 'backup',
    exportedAt,
    snippets: buildFileSnippets(2),
    settings: BACKUP_SETTINGS,
    ...members,
  });
}

async function pickBackup(members: object = {}) {
  const services = await renderSettings(STORED_SNIPPETS);
  await pickFile(services, 'Restore', buildBackupText(members));
  return services;
}

/** Deletes a snippet, and opens the Settings tab while its toast offers Undo. */
async function renderSettingsWithPendingUndo() {
  const services = await renderLibrary(STORED_SNIPPETS);
  await pressButton('Select snippets');
  await pressControl('checkbox', /^Stored, /);
  await pressButton('Delete');
  await pressButton('Delete');
  await pressTab('Settings');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  return services;
}

/** Queues every later statement behind a transaction that never ends. */
function blockDatabase({ database }) {
  database.runTransaction(() => new Promise(() => {}));
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all');
}

describe('restore warning', () => {
  it('shows both counts and the date of the backup', async () => {
    await pickBackup({ snippets: [] });

    expect(screen.getAllByRole('group').map(row => row.props['aria-label'])).toEqual([
      'On this device, 1 snippet',
      'In the backup, 0 snippets',
      'Backup date, Dec 12, 2026, 09:14',
    ]);
  });

  it('changes nothing when it is canceled', async () => {
    await pickBackup();

    await pressButton('Cancel');

    expect(await readLibraryTitles()).toEqual(['Stored']);
  });

  it('saves the current library through "Back up first"', async () => {
    const { documentPicker } = await pickBackup();

    await pressButton('Back up first');

    expect(JSON.parse(documentPicker.savedFiles[0].text).snippets).toMatchObject([{ title: 'Stored' }]);
  });

  it('can still be accepted after "Back up first"', async () => {
    await pickBackup();
    await pressButton('Back up first');

    await pressButton('Replace');

    expect(getCountLabels()).toEqual(['Added, 2', 'Updated, 0', 'Skipped, 0', 'Failed, 0']);
  });

  it('does not offer to back up an empty library', async () => {
    await pickFile(await renderSettings(), 'Restore', buildBackupText());

    expect(screen.getByLabelText('Replace your library?')).not.toHaveTextContent(/Back up first/);
  });
});

describe('restore', () => {
  it('replaces the snippets in the Library', async () => {
    await pickBackup();

    await pressButton('Replace');
    await pressButton('Done');

    expect(await readLibraryTitles()).toEqual(['Snippet 0', 'Snippet 1']);
  });

  it('moves a slider that was dragged before', async () => {
    const services = await renderSettings();
    moveSlider(16);
    await advanceTime(1_000);
    await pickFile(services, 'Restore', buildBackupText());

    await pressButton('Replace');

    expect(screen.getByTestId('fontSizeSlider', { includeHiddenElements: true })).toHaveProp('value', 20);
  });

  it('reports in the language of the backup', async () => {
    await pickBackup({ settings: { ...BACKUP_SETTINGS, locale: 'zh' } });

    await pressButton('Replace');

    expect(screen.getByRole('heading', { name: '恢复完成' })).toBeOnTheScreen();
  });

  it('cancels a pending Undo before it writes', async () => {
    const services = await renderSettingsWithPendingUndo();
    await pickFile(services, 'Restore', buildBackupText());
    blockDatabase(services);

    await pressButton('Replace');

    expect(screen.queryByRole('button', { name: 'Undo', disabled: false })).toBeNull();
  });

  it('says that nothing changed when the write fails', async () => {
    const { database } = await pickBackup();
    database.failOnSql(/INSERT INTO snippet_code/);

    await pressButton('Replace');

    expect(screen.getByLabelText('Couldn’t restore')).toHaveTextContent(/Nothing was changed\./);
  });

  it('names the invalid item of a backup', async () => {
    await pickBackup({ snippets: SNIPPETS_WITH_INVALID_ITEM });

    expect(screen.getByLabelText('Nginx, The code is empty.')).toBeOnTheScreen();
  });

  it.each([
    ['a backup with an invalid item', { snippets: SNIPPETS_WITH_INVALID_ITEM }],
    ['an export', { kind: 'export' }],
  ])('changes nothing for %s', async (_description, members) => {
    await pickBackup(members);

    await pressButton('Cancel');

    expect(await readLibraryTitles()).toEqual(['Stored']);
  });

  it.each([
    ['a backup with an invalid item', { snippets: SNIPPETS_WITH_INVALID_ITEM }, 'Import the rest'],
    ['an export', { kind: 'export', snippets: buildFileSnippets(1) }, 'Import'],
  ])('offers to import %s', async (_description, members, buttonName) => {
    await pickBackup(members);

    await pressButton(buttonName);
    await pressButton('Done');

    expect(await readLibraryTitles()).toEqual(['Snippet 0', 'Stored']);
  });
});

describe('Delete all data', () => {
  it.each(['', 'delete', 'DELET'])('stays disabled for the text "%s"', async typedText => {
    await renderSettings();
    await pressButton('Delete all data');

    await enterText('Type DELETE to confirm', typedText);

    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  it('empties the Library', async () => {
    await renderSettings(STORED_SNIPPETS);

    await deleteAllData();
    await pressTab('Library');

    expect(screen.getByText('No snippets yet')).toBeOnTheScreen();
  });

  it('resets the settings', async () => {
    await renderSettings();
    await pressControl('radio', 'Violet');

    await deleteAllData();

    expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
  });

  it('deletes the cached file of an export', async () => {
    const { fileSystem } = await renderSettings(STORED_SNIPPETS);
    await pressButton('Export JSON');

    await deleteAllData();

    expect(fileSystem.listPaths()).toEqual([]);
  });

  it('cancels a pending Undo before it writes', async () => {
    blockDatabase(await renderSettingsWithPendingUndo());

    await deleteAllData();

    expect(screen.queryByRole('button', { name: 'Undo', disabled: false })).toBeNull();
  });

  it('says that nothing changed when the write fails', async () => {
    const { database } = await renderSettings(STORED_SNIPPETS);
    database.failOnSql(/^DELETE FROM settings/);

    await deleteAllData();

    expect(screen.getByLabelText('Couldn’t delete your data')).toHaveTextContent(/Nothing was changed\./);
  });
});
