import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { enterText, pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderApp } from '../../support/renderApp';
import { seedSnippets } from '../../support/seedSnippets';
import { PHONE, TABLET_PORTRAIT } from '../../support/windowHelpers';
import { enterQuery, renderSearch, selectFilterValues } from './searchHelpers';

async function renderTaggedLibrary(tabName: string, windowSize = PHONE) {
  const services = await createTestServices();
  const { repository } = services;
  const categoryId = await repository.categories.createCategory('Database');
  await repository.categories.createCategory('Unused');
  const [reportId] = await seedSnippets(repository, [
    { title: 'Report', language: 'sql', tags: ['postgres'], categoryId },
    { title: 'Dump', language: 'bash', tags: ['postgres', 'backup'] },
    { title: 'Migrate', language: 'python', categoryId },
  ]);
  await repository.snippets.setFavorite([reportId], true);
  await renderApp(services, windowSize);
  await pressTab(tabName);
}

function getLabels(role: string, name?: RegExp) {
  return screen.getAllByRole(role, { name }).map(control => control.props.accessibilityLabel);
}

describe('suggestions', () => {
  it('explains the search when nothing was copied or tagged', async () => {
    await renderSearch([{}]);

    expect(screen.getByText('Find any snippet')).toBeOnTheScreen();
  });

  it('lists the most recently copied snippet first', async () => {
    await renderTaggedLibrary('Library');
    await pressButton('Copy: Migrate');
    await pressButton('Copy: Report');

    await pressTab('Search');

    expect(getListedTitles()).toEqual(['Report', 'Migrate']);
  });

  it('lists the most used tag first', async () => {
    await renderTaggedLibrary('Search');

    expect(getLabels('button', /^Search by tag/)).toEqual(['Search by tag postgres', 'Search by tag backup']);
  });

  it('filters by a suggested tag', async () => {
    await renderTaggedLibrary('Search');

    await pressButton('Search by tag backup');

    expect(getListedTitles()).toEqual(['Dump']);
  });

  it('returns when the query is cleared', async () => {
    await renderTaggedLibrary('Search');
    await enterQuery('dump');

    await pressButton('Clear');

    expect(screen.getByText('Most used tags')).toBeOnTheScreen();
  });
});

describe('filter chips', () => {
  it('offer only the values in use, with their counts', async () => {
    await renderTaggedLibrary('Search');

    await pressButton('Category');

    expect(getLabels('checkbox')).toEqual(['Database, 2']);
  });

  it('combine the values of one filter with OR', async () => {
    await renderTaggedLibrary('Search');

    await selectFilterValues('Language', ['SQL, 1', 'Bash, 1']);

    expect(getListedTitles().sort()).toEqual(['Dump', 'Report']);
  });

  it('combine different filters with AND', async () => {
    await renderTaggedLibrary('Search');

    await selectFilterValues('Tag', ['postgres, 2']);
    await selectFilterValues('Category', ['Database, 2']);

    expect(getListedTitles()).toEqual(['Report']);
  });

  it('narrow a query to favorites', async () => {
    await renderTaggedLibrary('Search');
    await enterQuery('postgres');

    await pressControl('checkbox', 'Favorites');

    expect(getListedTitles()).toEqual(['Report']);
  });

  it('are cleared without clearing the query', async () => {
    await renderTaggedLibrary('Search');
    await pressControl('checkbox', 'Favorites');
    await enterQuery('dump');

    await pressButton('Clear filters');

    expect(getListedTitles()).toEqual(['Dump']);
  });
});

describe('a link in the detail', () => {
  it.each([
    ['Search by tag postgres', 'Tag: postgres', ['Dump', 'Report']],
    ['Search by language SQL', 'Language: SQL', ['Report']],
    ['Category, Database', 'Category: Database', ['Migrate', 'Report']],
  ])('"%s" opens Search with the filter "%s"', async (linkLabel, chipLabel, expectedTitles) => {
    await renderTaggedLibrary('Library');
    await pressButton('Report, SQL');

    await pressButton(linkLabel);

    expect(screen.getByRole('button', { name: chipLabel })).toBeOnTheScreen();
    expect(getListedTitles()).toEqual(expectedTitles);
  });

  it.each([PHONE, TABLET_PORTRAIT])('replaces the query and filters on its second press in %j', async windowSize => {
    await renderTaggedLibrary('Library', windowSize);
    await pressButton('Report, SQL');
    await pressButton('Search by tag postgres');
    await pressControl('checkbox', 'Favorites');
    await enterQuery('report');
    await pressButton('Report, SQL');

    await pressButton('Search by tag postgres');

    expect(screen.getByLabelText('Search snippets')).toHaveDisplayValue('');
    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  it('is not applied again when the user returns to the tab', async () => {
    await renderTaggedLibrary('Library');
    await pressButton('Report, SQL');
    await pressButton('Search by tag postgres');
    await enterQuery('dump');

    await pressTab('Library');
    await pressTab('Search');

    expect(getListedTitles()).toEqual(['Dump']);
  });
});

describe('after a tag changes', () => {
  const tagChanges = {
    async rename() {
      await pressButton('Rename');
      await enterText('Name', 'archive');
      await pressButton('Rename');
    },
    async merge() {
      await pressButton('Merge into another tag');
      await pressControl('radio', 'postgres, 2');
      await pressButton('Merge');
    },
    async delete() {
      await pressButton('Delete');
      await pressButton('Delete');
    },
  };

  async function changeBackupTag(changeName: keyof typeof tagChanges) {
    await pressTab('Settings');
    await pressButton('Tags and categories');
    await pressButton('backup, 1 snippet');
    await tagChanges[changeName]();
  }

  async function returnToSearch() {
    await pressButton('Back');
    await pressTab('Search');
  }

  it.each(['rename', 'merge', 'delete'] as const)('%s drops the filter on the old name', async changeName => {
    await renderTaggedLibrary('Search');
    await pressButton('Search by tag backup');
    await enterQuery('postgres');

    await changeBackupTag(changeName);
    await returnToSearch();

    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  it('runs the entered query again', async () => {
    await renderTaggedLibrary('Search');
    await enterQuery('archive');

    await changeBackupTag('rename');
    await returnToSearch();

    expect(getListedTitles()).toEqual(['Dump']);
  });

  it('keeps a linked filter on a name that is newer than the cached options', async () => {
    await renderTaggedLibrary('Search');
    await changeBackupTag('rename');

    await pressButton('archive, 1 snippet');
    await pressButton('Show snippets');

    expect(getListedTitles()).toEqual(['Dump']);
  });
});
