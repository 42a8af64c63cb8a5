import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestServices } from '../../support/createTestServices';
import { pressButton, pressControl } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderApp, renderLibrary } from '../../support/renderApp';
import { seedSnippets } from '../../support/seedSnippets';

describe('list', () => {
  it('shows the empty state on first launch', async () => {
    await renderApp(await createTestServices());

    expect(screen.getByText('No snippets yet')).toBeOnTheScreen();
  });

  it('lists the most recently updated snippet first', async () => {
    await renderLibrary([{ title: 'Older' }, { title: 'Newer' }]);

    expect(getListedTitles()).toEqual(['Newer', 'Older']);
  });

  it('sorts by title without regard to case', async () => {
    await renderLibrary([{ title: 'apple' }, { title: 'Banana' }, { title: 'cherry' }]);

    await pressButton('Sort by: Recent');
    await pressControl('radio', 'Title A–Z');

    expect(getListedTitles()).toEqual(['apple', 'Banana', 'cherry']);
  });

  it('stores the view that the toolbar selects', async () => {
    const { repository } = await renderLibrary([{}]);

    await pressControl('radio', 'List');

    expect((await repository.settings.getSettings()).viewMode).toBe('list');
  });

  it('moves a pinned snippet to the Pinned section', async () => {
    await renderLibrary([{ title: 'Older' }, { title: 'Newer' }]);

    await pressButton('Pin: Older');

    expect(screen.getByRole('heading', { name: /Pinned/ })).toHaveTextContent('Pinned1');
  });

  it('shows only favorites while the filter is on', async () => {
    await renderLibrary([{ title: 'Starred' }, { title: 'Other' }]);
    await pressButton('Add to favorites: Starred');

    await pressControl('checkbox', 'Favorites');

    expect(getListedTitles()).toEqual(['Starred']);
  });

  it('offers to show all snippets when there are no favorites', async () => {
    await renderLibrary([{ title: 'Other' }]);
    await pressControl('checkbox', 'Favorites');

    await pressButton('Show all snippets');

    expect(getListedTitles()).toEqual(['Other']);
  });

  it('recovers through Retry after a failed read', async () => {
    const services = await createTestServices();
    await seedSnippets(services.repository, [{ title: 'Stored' }]);
    services.database.failOnSql(/preview_code/);
    await renderApp(services);
    services.database.clearFailure();

    await pressButton('Retry');

    expect(getListedTitles()).toEqual(['Stored']);
  });
});

describe('card', () => {
  it('shows the first 6 lines', async () => {
    await renderLibrary([{ language: 'plaintext', code: 'l1\nl2\nl3\nl4\nl5\nl6\nl7' }]);

    expect(screen.getAllByText(/^l\d$/)).toHaveLength(6);
  });

  it('marks a line of 200,000 characters as cut', async () => {
    await renderLibrary([{ code: 'x'.repeat(200_000) }]);

    expect(screen.getByText('…')).toBeOnTheScreen();
  });

  it('replaces the tags that do not fit with their count', async () => {
    await renderLibrary([{ tags: ['react', 'hooks', 'forms', 'state', 'web'] }]);

    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  it('shows the time of the last edit when there are no tags', async () => {
    await renderLibrary([{ tags: [] }]);

    expect(screen.getByText('Just now')).toBeOnTheScreen();
  });

  it('shows an unknown language key as written', async () => {
    await renderLibrary([{ title: 'Legacy', language: 'cobol85' }]);

    expect(screen.getByRole('button', { name: 'Legacy, cobol85' })).toBeOnTheScreen();
  });

  it('shows an error when a favorite cannot be stored', async () => {
    const { database } = await renderLibrary([{ title: 'Build' }]);
    database.failOnSql(/^UPDATE/);

    await pressButton('Add to favorites: Build');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save. Check free storage and try again.');
  });
});

describe.each(['Copy: Second', 'Add to favorites: Second'])('cost of "%s"', buttonName => {
  it('re-renders only that card', async () => {
    await renderLibrary([{ title: 'First' }, { title: 'Second' }, { title: 'Third' }]);
    // A render gives the host element a new props object.
    const getCardProps = () => screen.getAllByLabelText(/, Python$/).map(card => card.props);
    const previousProps = getCardProps();

    await pressButton(buttonName);

    const newProps = getCardProps().filter(props => !previousProps.includes(props));
    expect(newProps.map(props => props.accessibilityLabel)).toEqual(['Second, Python']);
  });
});

describe('copy', () => {
  it('keeps tabs, trailing spaces and the final newline', async () => {
    const { clipboard } = await renderLibrary([{ title: 'Build', code: 'build:\n\tmake all  \n' }]);

    await pressButton('Copy: Build');

    expect(clipboard.text).toBe('build:\n\tmake all  \n');
  });

  it('announces the toast', async () => {
    await renderLibrary([{ title: 'Build' }]);

    await pressButton('Copy: Build');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
  });

  it('shows an error when the clipboard call throws', async () => {
    const { clipboard } = await renderLibrary([{ title: 'Build' }]);
    clipboard.writeText.mockRejectedValueOnce(new Error('clipboard unavailable'));

    await pressButton('Copy: Build');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t copy. Try again.');
  });

  it('leaves copyCount unchanged when the clipboard call throws', async () => {
    const { clipboard, repository, snippetIds } = await renderLibrary([{ title: 'Build' }]);
    clipboard.writeText.mockRejectedValueOnce(new Error('clipboard unavailable'));

    await pressButton('Copy: Build');

    expect((await repository.snippets.getSnippet(snippetIds[0])).copyCount).toBe(0);
  });
});
