import { screen } from '@testing-library/react-native';
import { pressButton } from '../../support/eventHelpers';
import { renderLibrary } from '../../support/renderApp';
import { getCountLabels, readLibraryTitles, renderSettings } from '../settings/settingsHelpers';
import { readSnapshot } from './operations/operationHelpers';

const MASSCODE_FILE = {
  name: 'db.json',
  content: JSON.stringify({
    folders: [{ id: 'work', name: 'Work' }],
    tags: [{ id: 'files', name: 'File System' }],
    snippets: [
      { name: 'Row count', folderId: 'work', content: [{ language: 'sql', value: 'SELECT count(*);' }] },
      { name: 'Disk usage', folderId: 'work', tagsIds: ['files'], content: [{ language: 'sh', value: 'du -sh' }] },
      { name: 'Old script', isDeleted: true, content: [{ language: 'sh', value: 'make' }] },
    ],
  }),
};

async function openPreview(sourceName: RegExp, ...documents) {
  const services = await renderSettings();
  await pressButton('Import from another app');
  services.documentPicker.queueDocuments(...documents);
  await pressButton(sourceName);
  return services;
}

it('lists every source, from the empty Library', async () => {
  await renderLibrary([]);

  await pressButton('Import from another app');

  const names = screen.getAllByRole('button', { name: /, / }).map(row => row.props.accessibilityLabel.split(',')[0]);
  expect(names).toEqual([
    'VS Code',
    'massCode',
    'SnippetsLab',
    'ByteStash',
    'Raycast',
    'pet',
    'GitHub Gist',
    'Source files',
  ]);
});

it('previews the counts', async () => {
  await openPreview(/^massCode/, MASSCODE_FILE);

  expect(getCountLabels()).toEqual(['New, 2', 'To skip, 1', 'Invalid, 0']);
});

it('previews the languages, the collections and the notices', async () => {
  await openPreview(/^massCode/, MASSCODE_FILE);

  expect(screen.getAllByRole('group').map(row => row.props['aria-label'])).toEqual(
    expect.arrayContaining([
      'SQL, 1',
      'Work, 2',
      'Old script, It’s in the trash.',
      'Disk usage, The tag “File System” became “file-system”.',
    ]),
  );
});

it('imports nothing when the preview is canceled', async () => {
  const services = await openPreview(/^massCode/, MASSCODE_FILE);

  await pressButton('Cancel');

  expect((await readSnapshot(services)).snippets).toEqual([]);
});

it('imports the snippets when the preview is confirmed', async () => {
  await openPreview(/^massCode/, MASSCODE_FILE);

  await pressButton('Import');
  await pressButton('Done');
  await pressButton('Back');

  expect(await readLibraryTitles()).toEqual(['Disk usage', 'Row count']);
});

it('says that a file that was already imported has nothing new', async () => {
  const { documentPicker } = await openPreview(/^massCode/, MASSCODE_FILE);
  await pressButton('Import');
  await pressButton('Done');

  documentPicker.queueDocuments(MASSCODE_FILE);
  await pressButton(/^massCode/);

  expect(screen.getByRole('heading', { name: 'No new snippets' })).toBeOnTheScreen();
});

it('can add snippets that are already stored to the collections of a file', async () => {
  const { documentPicker, repository } = await openPreview(/^massCode/, MASSCODE_FILE);
  await pressButton('Import');
  await pressButton('Done');
  documentPicker.queueDocuments({ name: 'db.json', content: MASSCODE_FILE.content.replace('Work', 'Home') });
  await pressButton(/^massCode/);

  await pressButton('Add to collections');

  expect((await repository.collections.listCollections())[0]).toMatchObject({ name: 'Home', snippetCount: 2 });
});

it('fails a binary file alone among several', async () => {
  await openPreview(
    /^Source files/,
    { name: 'main.py', content: 'print(1)' },
    { name: 'logo.png', content: Uint8Array.of(0x89, 0x50, 0) },
  );

  await pressButton('Import');

  expect(getCountLabels()).toEqual(['Added, 1', 'Updated, 0', 'Skipped, 0', 'Failed, 1']);
});

it('names the file of a notice when there are several files', async () => {
  await openPreview(/^massCode/, MASSCODE_FILE, { name: 'notes.txt', content: 'text' });

  expect(screen.getByText('Old script · db.json')).toBeOnTheScreen();
});

it('refuses the file of another source with the cause', async () => {
  await openPreview(/^Raycast/, MASSCODE_FILE);

  expect(screen.getByRole('alert')).toHaveTextContent('The file isn’t a Raycast snippets export.');
});
