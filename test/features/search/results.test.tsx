import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { FakeDatabase } from '../../fakes/createFakeDatabase';
import { advanceTime, flushUpdates } from '../../support/clockHelpers';
import { pressButton, pressTab } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { TABLET_LANDSCAPE } from '../../support/windowHelpers';
import { countSearches, enterQuery, getMarkedTexts, RANKING_SQL, renderSearch } from './searchHelpers';

const SNIPPETS = [{ title: 'kafka' }, { title: 'kanban' }, { title: 'alpaca' }];
const LONG_CODE = `${'pass\n'.repeat(299)}needle = 1\npass\n`;

/** Holds the next transaction until the returned function is called. */
function blockNextTransaction(database: FakeDatabase) {
  const { runTransaction } = database;
  let unblock = () => {};
  const unblocked = new Promise<void>(resolve => (unblock = resolve));
  jest.spyOn(database, 'runTransaction').mockImplementationOnce(async operation => {
    await unblocked;
    return runTransaction(operation);
  });
  return () => {
    unblock();
    return flushUpdates();
  };
}

describe('matching', () => {
  it('lists only the snippets that hold the term', async () => {
    await renderSearch(SNIPPETS);

    await enterQuery('kafka');

    expect(getListedTitles()).toEqual(['kafka']);
  });

  it('lists a title match above a more recent code match', async () => {
    await renderSearch([{ title: 'Retry loop' }, { title: 'Upload', code: 'retry()' }]);

    await enterQuery('retry');

    expect(getListedTitles()).toEqual(['Retry loop', 'Upload']);
  });

  it.each([
    [{ title: 'Проверка Größe' }, 'проверка größe', ['Проверка', 'Größe']],
    [{ description: 'An inner join', language: 'sql' }, 'join sql', ['SQL', 'join']],
    [{ tags: ['orm', 'sqlalchemy'] }, 'alchemy', ['alchemy']],
    [{ code: 'row_id' }, 'row_id', ['row_id']],
    [{ language: 'cpp' }, 'cpp', ['C++']],
  ])('marks the match in %j for the query %s', async (input, query, expectedTexts) => {
    await renderSearch([input]);

    await enterQuery(query);

    expect(getMarkedTexts()).toEqual(expectedTexts);
  });

  it('starts a code line at its match when the window would clip the match', async () => {
    await renderSearch([{ code: `${'x'.repeat(29)} needle`, language: 'plaintext' }], { width: 320, height: 568 });

    await enterQuery('needle');

    expect(screen.getByText('…needle')).toBeOnTheScreen();
  });

  it('quotes the query when nothing matches', async () => {
    await renderSearch(SNIPPETS);

    await enterQuery('zebra');

    expect(screen.getByText("Nothing matches 'zebra'.")).toBeOnTheScreen();
  });

  it('announces the result count', async () => {
    await renderSearch(SNIPPETS);

    await enterQuery('ka');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 results for ka');
  });
});

describe('requests', () => {
  it.each([
    [149, 0],
    [150, 1],
  ])('%i ms after the last keystroke has run %i searches', async (elapsedMs, expectedCount) => {
    const { database } = await renderSearch(SNIPPETS);
    fireEvent.changeText(screen.getByLabelText('Search snippets'), 'k');
    await advanceTime(100);
    fireEvent.changeText(screen.getByLabelText('Search snippets'), 'ka');

    await advanceTime(elapsedMs);

    expect(countSearches(database)).toBe(expectedCount);
  });

  it('shows the results of the later query when an earlier one is slow', async () => {
    const { database } = await renderSearch(SNIPPETS);
    const unblockTransaction = blockNextTransaction(database);
    await enterQuery('kafka');
    await enterQuery('alpaca');

    await unblockTransaction();

    expect(getListedTitles()).toEqual(['alpaca']);
  });

  it('skips queries that were superseded while they waited', async () => {
    const { database } = await renderSearch(SNIPPETS);
    const unblockTransaction = blockNextTransaction(database);
    await enterQuery('k');
    await enterQuery('ka');
    await enterQuery('kaf');

    await unblockTransaction();

    expect(countSearches(database)).toBe(1);
  });

  it('keeps the last results beside an inline error when a query fails', async () => {
    const { database } = await renderSearch(SNIPPETS);
    await enterQuery('kafka');
    database.failOnSql(RANKING_SQL);

    await enterQuery('alpaca');

    expect(screen.getByText('Couldn’t search')).toBeOnTheScreen();
    expect(getMarkedTexts()).toEqual(['kafka']);
  });

  it.each([
    ['first', ''],
    ['second', 'kafka'],
  ])('recovers through Retry when the %s query fails', async (_position, previousQuery) => {
    const { database } = await renderSearch(SNIPPETS);
    await enterQuery(previousQuery);
    database.failOnSql(RANKING_SQL);
    await enterQuery('alpaca');
    database.clearFailure();

    await pressButton('Retry');

    expect(getListedTitles()).toEqual(['alpaca']);
  });

  it('does not search again after a copy', async () => {
    const { database } = await renderSearch(SNIPPETS);
    await enterQuery('kafka');

    await pressButton('Copy: kafka');

    expect(countSearches(database)).toBe(1);
  });

  it('does not search again after a write while the tab is hidden', async () => {
    const { database } = await renderSearch(SNIPPETS);
    await enterQuery('ka');
    await pressTab('Library');

    await pressButton('Pin: kafka');

    expect(countSearches(database)).toBe(1);
  });

  it('drops a result that was deleted from its detail', async () => {
    await renderSearch(SNIPPETS);
    await enterQuery('ka');
    await pressButton('kafka, Python');

    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(getListedTitles()).toEqual(['kanban']);
  });
});

describe('result', () => {
  it('copies the whole code in one tap', async () => {
    const { clipboard } = await renderSearch([{ title: 'Build', code: 'build:\n\tmake all\n' }]);
    await enterQuery('make');

    await pressButton('Copy: Build');

    expect(clipboard.text).toBe('build:\n\tmake all\n');
  });

  it('shows the matching line with its number', async () => {
    await renderSearch([{ title: 'Long', code: LONG_CODE }]);

    await enterQuery('needle');

    expect(screen.getByRole('button', { name: /^Long, / })).toHaveTextContent(/300needle = 1$/);
  });

  it('opens the detail at the marked line', async () => {
    await renderSearch([{ title: 'Long', code: LONG_CODE }]);
    await enterQuery('needle');

    await pressButton(/^Long, /);

    expect(screen.getByText('299')).toBeOnTheScreen();
    expect(getMarkedTexts()).toEqual(['needle']);
  });

  it('dismisses the keyboard when it opens', async () => {
    await renderSearch(SNIPPETS);
    await enterQuery('kafka');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('kafka, Python');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('dismisses the keyboard when the list is dragged', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderSearch(SNIPPETS);
    await enterQuery('kafka');

    fireEvent(screen.getByText('1 result'), 'scrollBeginDrag');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('is selected while the detail pane shows it', async () => {
    await renderSearch(SNIPPETS, TABLET_LANDSCAPE);
    await enterQuery('ka');

    await pressButton('kafka, Python');

    expect(screen.getByRole('button', { name: 'kafka, Python' })).toBeSelected();
  });
});
