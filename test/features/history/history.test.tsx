import { screen } from '@testing-library/react-native';
import { buildSnippetInput } from '../../fakes/buildSnippetInput';
import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/eventHelpers';
import { renderApp } from '../../support/renderApp';

const MINUTE_MS = 60_000;

/** Saves each code in turn, one minute apart from 12:00, and opens the detail's menu. */
async function openMenu([firstCode, ...laterCodes]: string[]) {
  const services = await createTestServices();
  const snippetId = await services.repository.snippets.createSnippet(buildSnippetInput({ code: firstCode }));
  for (const code of laterCodes) {
    jest.setSystemTime(Date.now() + MINUTE_MS);
    await services.repository.snippets.updateSnippet(snippetId, buildSnippetInput({ code }));
  }
  await renderApp(services);
  await pressButton('Greeting, Python');
  await pressButton('More actions');
  return { ...services, snippetId };
}

async function openHistory(codes: string[]) {
  const services = await openMenu(codes);
  await pressButton('History');
  return services;
}

function buildLines(prefix: string, lineCount: number) {
  return Array.from({ length: lineCount }, (_item, index) => `${prefix}${index}`).join('\n');
}

describe('diff', () => {
  it('counts the changes from the newest version to the current code', async () => {
    await openHistory(['first', 'a\nb', 'a\nc\nd']);

    expect(screen.getByLabelText('2 lines added, 1 line removed')).toHaveTextContent('+2−1');
  });

  it('lists removed and added lines in order, with their signs', async () => {
    await openHistory(['a\nb\nc', 'a\nx\nc\ny']);

    expect(screen.getAllByText(/^[a-z+−]$/).flatMap(element => element.children)).toEqual([...'a−b+xc+y']);
  });

  it('highlights a removed line', async () => {
    await openHistory(['pass', 'value']);

    expect(screen.getByText('pass')).toHaveStyle({ color: '#ff7b72' });
  });

  it('summarizes the other versions', async () => {
    await openHistory(['first', 'a\nb', 'second', 'a']);

    expect(screen.getByRole('button', { name: 'Today, 12:01, +0 −1' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Today, 12:00, First version' })).toBeOnTheScreen();
  });

  it('says when there are too many changes for an exact comparison', async () => {
    await openHistory([buildLines('old', 10_000), buildLines('new', 10_000)]);

    expect(screen.getByText('Too many changes to compare line by line')).toBeOnTheScreen();
  });

  it('mounts only the first lines of a long diff', async () => {
    await openHistory([buildLines('old', 500), 'new']);

    expect(screen.getByText('old0')).toBeOnTheScreen();
    expect(screen.queryByText('old499')).toBeNull();
  });
});

describe('restore', () => {
  it('shows the code of the selected version in the detail', async () => {
    await openHistory(['first', 'second', 'third']);
    await pressButton(/First version/);

    await pressButton('Restore this version');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByText('first')).toBeOnTheScreen();
  });

  it('is disabled for a version that equals the current code', async () => {
    await openHistory(['same', 'other', 'same']);

    await pressButton(/First version/);

    expect(screen.getByRole('button', { name: 'Restore this version' })).toBeDisabled();
  });

  it('shows an error when the write fails', async () => {
    const { database } = await openHistory(['first', 'second']);
    database.failOnSql(/^COMMIT/);

    await pressButton('Restore this version');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save. Check free storage and try again.');
  });
});

describe('clear', () => {
  it('shows the empty state after the confirmation', async () => {
    await openHistory(['first', 'second']);
    await pressButton('Clear history');

    await pressButton('Clear');

    expect(screen.getByText('No earlier versions')).toBeOnTheScreen();
  });

  it('keeps the versions on Cancel', async () => {
    const { repository, snippetId } = await openHistory(['first', 'second']);
    await pressButton('Clear history');

    await pressButton('Cancel');

    expect(await repository.history.listVersions(snippetId)).toHaveLength(1);
  });
});

it('offers the editor when there are no versions', async () => {
  await openHistory(['only']);

  await pressButton('Edit snippet');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('only');
});

it('recovers through Retry after a failed read', async () => {
  const { database } = await openMenu(['first', 'second']);
  database.failOnSql(/snippet_version/);
  await pressButton('History');
  database.clearFailure();

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Today, 12:00' })).toBeOnTheScreen();
});
