import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { enterText, pressButton, pressControl, pressElement, pressTab, sendEvent } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderApp, renderLibrary } from '../../support/renderApp';
import { seedSnippets } from '../../support/seedSnippets';
import { PHONE, TABLET_LANDSCAPE } from '../../support/windowHelpers';
import { enterQuery } from '../search/searchHelpers';

const DATA_CARD = 'Data, 2 snippets';

async function renderCollections(windowSize = PHONE) {
  const services = await createTestServices();
  const { collections } = services.repository;
  const collectionIds = [await collections.createCollection({ name: 'Data', color: '#58a6ff' })];
  await collections.createCollection({ name: 'Über', color: '#4fd1c5' });
  await seedSnippets(services.repository, [
    { title: 'Report', language: 'sql', collectionIds },
    { title: 'Migrate', collectionIds },
    { title: 'Slugify' },
    { title: 'Tunnel' },
  ]);
  await renderApp(services, windowSize);
  await pressTab('Collections');
  return services;
}

async function selectMenuItem(cardLabel: string, itemLabel: string) {
  await sendEvent(cardLabel, 'accessibilityAction', { actionName: 'longpress' });
  await pressButton(itemLabel);
}

describe('grid', () => {
  it('shows the empty state without collections', async () => {
    await renderLibrary([]);

    await pressTab('Collections');

    expect(screen.getByText('Group snippets by project, language or topic.')).toBeOnTheScreen();
  });

  it('names the languages of a collection', async () => {
    await renderCollections();

    expect(screen.getByLabelText(DATA_CARD)).toHaveTextContent(/Python, SQL$/);
  });

  it('mounts only the cards near the viewport', async () => {
    const { repository } = await renderLibrary([]);
    for (let number = 1; number <= 100; number++) {
      await repository.collections.createCollection({ name: `Project ${number}`, color: '#58a6ff' });
    }

    await pressTab('Collections');

    expect(screen.getByText('Project 1')).toBeOnTheScreen();
    expect(screen.queryByText('Project 100')).toBeNull();
  });
});

describe('dialog', () => {
  it('creates a collection with its name and color', async () => {
    const { repository } = await renderCollections();
    await pressButton('New collection');
    await enterText('Name', ' API ');
    await pressControl('radio', 'Pink');

    await pressButton('Create');

    expect(screen.getByLabelText('API, 0 snippets')).toBeOnTheScreen();
    expect((await repository.collections.listCollections())[0].color).toBe('#f78fc4');
  });

  it('refuses a name that differs from another only in case, with an inline error', async () => {
    await renderCollections();
    await pressButton('New collection');
    await enterText('Name', 'über');

    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('“Über” already exists.');
  });

  it('keeps the name when the write fails', async () => {
    const { database } = await renderCollections();
    await pressButton('New collection');
    await enterText('Name', 'API');
    database.failOnSql(/INSERT/);

    await pressButton('Create');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save. Check free storage and try again.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('API');
  });

  it('renames a collection', async () => {
    await renderCollections();
    await selectMenuItem(DATA_CARD, 'Rename or change color');
    await enterText('Name', 'Analytics');

    await pressButton('Save');

    expect(screen.getByLabelText('Analytics, 2 snippets')).toBeOnTheScreen();
  });

  it('changes the color without a new name', async () => {
    const { repository } = await renderCollections();
    await selectMenuItem(DATA_CARD, 'Rename or change color');
    await pressControl('radio', 'Green');

    await pressButton('Save');

    expect((await repository.collections.listCollections())[0]).toMatchObject({ name: 'Data', color: '#7cd992' });
  });
});

describe('deletion', () => {
  it('says how many snippets stay', async () => {
    await renderCollections();

    await selectMenuItem(DATA_CARD, 'Delete');

    expect(screen.getByText('Its 2 snippets will stay in your library.')).toBeOnTheScreen();
  });

  it('returns from the deleted collection to the grid', async () => {
    await renderCollections();
    await pressButton(DATA_CARD);
    await pressButton('Collection actions');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(screen.getByLabelText('Über, 0 snippets')).toBeOnTheScreen();
    expect(screen.queryByLabelText(DATA_CARD)).toBeNull();
  });
});

describe('detail', () => {
  it('lists only the snippets of the collection', async () => {
    await renderCollections();

    await pressButton(DATA_CARD);

    expect(getListedTitles()).toEqual(['Migrate', 'Report']);
  });

  it('opens from the detail of a snippet that was just added to a new collection', async () => {
    await renderCollections();
    await pressTab('Library');
    await pressButton('Select snippets');
    await pressControl('checkbox', 'Tunnel, Python');
    await pressButton('Add to collection');
    await enterText('Find or create a collection', 'Network');
    await pressButton('Create “Network”');
    await pressButton('Tunnel, Python');

    await pressButton('Open collection Network');

    expect(getListedTitles()).toEqual(['Tunnel']);
  });

  it('removes a snippet from the collection', async () => {
    await renderCollections();
    await pressButton(DATA_CARD);
    await pressButton('Select snippets');
    await pressControl('checkbox', 'Migrate, Python');

    await pressButton('Remove from collection');

    expect(getListedTitles()).toEqual(['Report']);
  });

  it('starts a new snippet in the collection', async () => {
    await renderCollections();
    await pressButton('Über, 0 snippets');
    await pressButton('New snippet');
    await enterText('Title', 'Vacuum');
    await enterText('Code', 'VACUUM;');

    await pressButton('Save');

    expect(screen.getByLabelText('Open collection Über')).toBeOnTheScreen();
  });

  it('shows a snippet beside the list on a tablet', async () => {
    await renderCollections(TABLET_LANDSCAPE);
    await pressButton(DATA_CARD);

    await pressButton('Report, SQL');

    expect(screen.getByLabelText('Report, SQL')).toBeSelected();
    expect(screen.getByRole('heading', { name: 'Report' })).toBeOnTheScreen();
  });
});

describe('Add snippets', () => {
  it('adds snippets that were selected under different queries', async () => {
    await renderCollections();
    await pressButton(DATA_CARD);
    await pressButton('Add snippets');
    await pressControl('checkbox', 'Tunnel, Python');
    await enterQuery('slug');
    pressElement(screen.getByRole('checkbox'));

    await pressButton('Add 2 snippets');

    expect(getListedTitles()).toEqual(['Tunnel', 'Slugify', 'Migrate', 'Report']);
  });

  it('disables a snippet that the collection already has', async () => {
    await renderCollections();

    await selectMenuItem(DATA_CARD, 'Add snippets');

    expect(screen.getByRole('checkbox', { name: 'Report, SQL, already added', checked: true })).toBeDisabled();
  });

  it('adds nothing on Cancel', async () => {
    await renderCollections();
    await selectMenuItem(DATA_CARD, 'Add snippets');
    await pressControl('checkbox', 'Tunnel, Python');

    await pressButton('Cancel');

    expect(screen.getByLabelText(DATA_CARD)).toBeOnTheScreen();
  });

  it('keeps the selection when the write fails', async () => {
    const { database } = await renderCollections();
    await selectMenuItem(DATA_CARD, 'Add snippets');
    await pressControl('checkbox', 'Tunnel, Python');
    database.failOnSql(/INSERT/);

    await pressButton('Add 1 snippet');

    expect(screen.getByRole('checkbox', { name: 'Tunnel, Python' })).toBeChecked();
  });
});
