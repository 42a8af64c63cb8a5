import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createTestServices } from '../../support/createTestServices';
import { enterText, pressButton, pressControl, pressTab } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderApp, renderLibrary } from '../../support/renderApp';
import { seedSnippets } from '../../support/seedSnippets';
import { resizeWindow } from '../../support/windowHelpers';

async function openTaxonomy(tabName: string) {
  await pressTab('Settings');
  await pressButton('Tags and categories');
  await pressTab(tabName);
}

async function renderTaxonomy(tabName: string) {
  const services = await createTestServices();
  const categoryId = await services.repository.categories.createCategory('Frontend');
  await services.repository.categories.createCategory('Tools');
  await seedSnippets(services.repository, [
    { title: 'Debounce', tags: ['js', 'javascript'], categoryId },
    { title: 'Throttle', tags: ['js'] },
  ]);
  await renderApp(services);
  await openTaxonomy(tabName);
  return services;
}

async function renameEntry(rowLabel: string, name: string) {
  await pressButton(rowLabel);
  await pressButton('Rename');
  await enterText('Name', name);
  await pressButton('Rename');
}

/** Sorted, since recycled rows can be out of visual order. */
function getRowLabels() {
  const rows = screen.queryAllByLabelText(/, (\d+ snippets?|Unused)$/);
  return rows.map(row => row.props.accessibilityLabel).sort();
}

describe('tags', () => {
  it('shows the empty state without tags', async () => {
    await renderLibrary([]);

    await openTaxonomy('Tags');

    expect(screen.getByText('No tags yet')).toBeOnTheScreen();
  });

  it('finds a tag by a part of its name', async () => {
    await renderTaxonomy('Tags');

    await enterText('Find a tag', 'SCRIPT');

    expect(getRowLabels()).toEqual(['javascript, 1 snippet']);
  });

  it('renames a tag in lowercase', async () => {
    await renderTaxonomy('Tags');

    await renameEntry('js, 2 snippets', 'Node');

    expect(getRowLabels()).toEqual(['javascript, 1 snippet', 'node, 2 snippets']);
  });

  it('refuses an invalid name with an inline error', async () => {
    await renderTaxonomy('Tags');

    await renameEntry('js, 2 snippets', 'a/b');

    expect(screen.getByRole('alert')).toHaveTextContent('Use letters, digits and - _ + # . only.');
  });

  it('offers a merge when the new name exists', async () => {
    await renderTaxonomy('Tags');

    await renameEntry('js, 2 snippets', 'JavaScript');

    expect(screen.getByText('“javascript” will replace “js” on 2 snippets. This can’t be undone.')).toBeOnTheScreen();
  });

  it('leaves one tag on a snippet that had both when the offer is accepted', async () => {
    await renderTaxonomy('Tags');
    await renameEntry('js, 2 snippets', 'javascript');

    await pressButton('Merge');

    expect(getRowLabels()).toEqual(['javascript, 2 snippets']);
  });

  it('returns to the entered name when the offer is declined', async () => {
    await renderTaxonomy('Tags');
    await renameEntry('js, 2 snippets', 'javascript');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('javascript');
  });

  it('merges a tag into the chosen one', async () => {
    await renderTaxonomy('Tags');
    await pressButton('javascript, 1 snippet');
    await pressButton('Merge into another tag');
    await pressControl('radio', 'js, 2');

    await pressButton('Merge');

    expect(getRowLabels()).toEqual(['js, 2 snippets']);
  });

  it('says how many snippets a deletion affects', async () => {
    await renderTaxonomy('Tags');
    await pressButton('js, 2 snippets');

    await pressButton('Delete');

    expect(screen.getByText('It will be removed from 2 snippets. No snippet will be deleted.')).toBeOnTheScreen();
  });

  it('deletes a tag', async () => {
    await renderTaxonomy('Tags');
    await pressButton('js, 2 snippets');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(getRowLabels()).toEqual(['javascript, 1 snippet']);
  });
});

describe('categories', () => {
  it('renames a category', async () => {
    await renderTaxonomy('Categories');

    await renameEntry('Frontend, 1 snippet', 'Browser UI');

    expect(getRowLabels()).toEqual(['Browser UI, 1 snippet', 'Tools, Unused']);
  });

  it('replaces the footer with an inline button when the keyboard leaves little height', async () => {
    await renderTaxonomy('Categories');
    await resizeWindow({ width: 844, height: 390 });
    await pressButton('Frontend, 1 snippet');
    await pressButton('Rename');

    act(() => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { height: 210 } }));

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  it('refuses a name that differs from another only in case', async () => {
    await renderTaxonomy('Categories');

    await renameEntry('Frontend, 1 snippet', 'tools');

    expect(screen.getByRole('alert')).toHaveTextContent('“Tools” already exists.');
  });

  it('deletes a category', async () => {
    await renderTaxonomy('Categories');
    await pressButton('Frontend, 1 snippet');
    await pressButton('Delete');

    await pressButton('Delete');

    expect(getRowLabels()).toEqual(['Tools, Unused']);
  });

  it('opens the snippets of a category in Search', async () => {
    await renderTaxonomy('Categories');
    await pressButton('Frontend, 1 snippet');

    await pressButton('Show snippets');

    expect(getListedTitles()).toEqual(['Debounce']);
  });
});
