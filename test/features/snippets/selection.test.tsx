import { screen } from '@testing-library/react-native';
import type { SnippetInput } from '../../../src/domain/snippet';
import { enterText, pressBackButton, pressButton, pressControl, sendEvent } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderLibrary } from '../../support/renderApp';

async function selectAllSnippets() {
  await pressButton('Select snippets');
  await pressButton('Select all');
}

async function renderSelection(inputs: Partial<SnippetInput>[] = [{ title: 'First' }, { title: 'Second' }]) {
  const services = await renderLibrary(inputs);
  await selectAllSnippets();
  return services;
}

it('selects a card on a long press', async () => {
  await renderLibrary([{ title: 'First' }]);

  await sendEvent('First, Python', 'longPress');

  expect(screen.getByRole('checkbox', { name: 'First, Python' })).toBeChecked();
});

it('deselects a selected card on a press', async () => {
  await renderSelection();

  await pressControl('checkbox', 'First, Python');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('selects the snippets beyond the loaded pages too', async () => {
  await renderSelection(Array.from({ length: 90 }, () => ({})));

  expect(screen.getByText('90 selected')).toBeOnTheScreen();
});

it('ends selection mode when the filter changes', async () => {
  await renderSelection();

  await pressControl('checkbox', 'Favorites');

  expect(screen.queryByText('2 selected')).toBeNull();
});

it('replaces the tab bar with the actions on a phone', async () => {
  await renderSelection();

  expect(screen.queryByLabelText('Settings')).toBeNull();
});

it('shows the empty Library after deleting every snippet under the Favorites filter', async () => {
  await renderSelection();
  await pressButton('Favorite');
  await pressControl('checkbox', 'Favorites');
  await selectAllSnippets();

  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No snippets yet')).toBeOnTheScreen();
});

describe('Android Back', () => {
  it('ends selection mode', async () => {
    const services = await renderSelection();

    await pressBackButton(services);

    expect(screen.queryByText('2 selected')).toBeNull();
  });

  it('closes a sheet before it ends selection mode', async () => {
    const services = await renderSelection();
    await pressButton('Add tag');

    await pressBackButton(services);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});

describe('bulk actions', () => {
  it('favorites every selected snippet', async () => {
    await renderSelection();

    await pressButton('Favorite');

    expect(screen.getAllByLabelText(/^Remove from favorites/)).toHaveLength(2);
  });

  it('unfavorites the snippets when all of them are favorites', async () => {
    await renderSelection();
    await pressButton('Favorite');
    await selectAllSnippets();

    await pressButton('Favorite');

    expect(screen.getAllByLabelText(/^Add to favorites/)).toHaveLength(2);
  });

  it('adds the snippets to a new collection', async () => {
    const { repository } = await renderSelection();
    await pressButton('Add to collection');
    await enterText('Find or create a collection', 'Deploy');

    await pressButton('Create “Deploy”');

    expect(await repository.collections.listCollections()).toMatchObject([{ name: 'Deploy', snippetCount: 2 }]);
  });

  it('chooses the named collection when the query is submitted', async () => {
    const { repository } = await renderSelection();
    await repository.collections.createCollection({ name: 'Deploy', color: '#58a6ff' });
    await pressButton('Add to collection');
    await enterText('Find or create a collection', 'deploy');

    await sendEvent('Find or create a collection', 'submitEditing');

    expect(await repository.collections.listCollections()).toMatchObject([{ name: 'Deploy', snippetCount: 2 }]);
  });

  it('adds a new tag to the snippets', async () => {
    const { repository } = await renderSelection();
    await pressButton('Add tag');
    await enterText('Find or create a tag', 'CLI');

    await pressButton('Create “CLI”');

    expect(await repository.tags.listTags()).toMatchObject([{ name: 'cli', snippetCount: 2 }]);
  });

  it('shows an inline error for an invalid tag', async () => {
    await renderSelection();
    await pressButton('Add tag');
    await enterText('Find or create a tag', 'e/mail');

    await pressButton('Create “e/mail”');

    expect(screen.getByRole('alert')).toHaveTextContent('Use letters, digits and - _ + # . only.');
  });

  it('refuses a tag that would exceed the limit of one snippet', async () => {
    await renderSelection([{ tags: [...'abcdefghijklmnopqrst'] }]);
    await pressButton('Add tag');
    await enterText('Find or create a tag', 'extra');

    await pressButton('Create “extra”');

    expect(screen.getByRole('alert')).toHaveTextContent('A snippet can have up to 20 tags.');
  });

  it('confirms a deletion with the count', async () => {
    await renderSelection();

    await pressButton('Delete');

    expect(screen.getByText('Delete 2 snippets?')).toBeOnTheScreen();
  });

  it('restores every deleted snippet on Undo', async () => {
    await renderSelection();
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(getListedTitles()).toEqual(['Second', 'First']);
  });
});
