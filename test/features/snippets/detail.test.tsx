import { screen } from '@testing-library/react-native';
import type { SnippetInput } from '../../../src/domain/snippet';
import { advanceTime } from '../../support/clockHelpers';
import { enterText, pressButton, pressControl } from '../../support/eventHelpers';
import { getListedTitles } from '../../support/getListedTitles';
import { renderLibrary } from '../../support/renderApp';

const KEYWORD_STYLE = { color: '#ff7b72' };

async function renderDetail(input: Partial<SnippetInput> = {}) {
  const services = await renderLibrary([{ title: 'Build', ...input }]);
  await pressButton(/^Build, /);
  return services;
}

async function deleteOpenSnippet() {
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
}

describe('fields', () => {
  it('shows the description', async () => {
    await renderDetail({ description: 'Compiles every target.' });

    expect(screen.getByText('Compiles every target.')).toBeOnTheScreen();
  });

  it('shows the creation time', async () => {
    await renderDetail();

    expect(screen.getByLabelText('Created, Today, 12:00')).toBeOnTheScreen();
  });

  it('shows the new copy count after Copy', async () => {
    await renderDetail();

    await pressButton('Copy');

    expect(screen.getByLabelText('Copied, 1 time')).toBeOnTheScreen();
  });
});

describe('share', () => {
  it('sends the exact code with the title as the subject', async () => {
    const { shareSheet } = await renderDetail({ code: 'build:\n\tmake all  \n' });

    await pressButton('Share');

    expect(shareSheet.sharedTexts).toEqual([{ text: 'build:\n\tmake all  \n', subject: 'Build' }]);
  });

  it('shows an error when the share sheet fails', async () => {
    const { shareSheet } = await renderDetail();
    shareSheet.shareText.mockRejectedValueOnce(new Error('no activity'));

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t share. Try again.');
  });
});

describe('large code', () => {
  it('highlights 5,000 lines', async () => {
    await renderDetail({ code: 'pass\n'.repeat(5_000) });

    expect(screen.getAllByText('pass')[0]).toHaveStyle(KEYWORD_STYLE);
  });

  it('mounts only the visible lines', async () => {
    await renderDetail({ code: 'pass\n'.repeat(5_000) });

    expect(screen.getAllByText('pass').length).toBeLessThan(50);
  });

  it('shows 5,001 lines as plain text', async () => {
    await renderDetail({ code: 'pass\n'.repeat(5_001) });

    expect(screen.getAllByText('pass')[0]).toHaveStyle({ color: '#d6deeb' });
  });

  it('highlights 5,001 lines after "Highlight anyway"', async () => {
    await renderDetail({ code: 'pass\n'.repeat(5_001) });

    await pressButton('Highlight anyway');

    expect(screen.getAllByText('pass')[0]).toHaveStyle(KEYWORD_STYLE);
  });

  it('cuts a line of 200,000 characters and says how many it omits', async () => {
    await renderDetail({ code: 'x'.repeat(200_000) });

    expect(screen.getByText('… 199,488 more characters')).toBeOnTheScreen();
  });

  it('copies all of a line of 200,000 characters', async () => {
    const { clipboard } = await renderDetail({ code: 'x'.repeat(200_000) });

    await pressButton('Copy');

    expect(clipboard.text).toHaveLength(200_000);
  });

  it('keeps wrapping on in full screen', async () => {
    await renderDetail();
    await pressControl('switch', 'Wrap lines');

    await pressButton('Full screen');

    expect(screen.getByRole('switch', { name: 'Wrap lines' })).toBeChecked();
  });
});

describe('delete', () => {
  it('keeps the snippet when the confirmation is canceled', async () => {
    const { repository, snippetIds } = await renderDetail();
    await pressButton('More actions');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await repository.snippets.getCode(snippetIds[0])).toBe('print("hello")');
  });

  it('returns to the Library', async () => {
    await renderDetail();

    await deleteOpenSnippet();

    expect(screen.getByText('No snippets yet')).toBeOnTheScreen();
  });

  it('restores the snippet on Undo', async () => {
    await renderDetail();
    await deleteOpenSnippet();

    await pressButton('Undo');

    expect(getListedTitles()).toEqual(['Build']);
  });

  it('keeps Undo available while another toast is shown', async () => {
    await renderLibrary([{ title: 'Other' }, { title: 'Build' }]);
    await pressButton('Build, Python');
    await deleteOpenSnippet();
    await pressButton('Copy: Other');

    await pressButton('Undo');

    expect(getListedTitles()).toEqual(['Build', 'Other']);
  });

  it('can retry an Undo that failed', async () => {
    const { database } = await renderDetail();
    await deleteOpenSnippet();
    database.failOnSql(/^INSERT/);
    await pressButton('Undo');
    database.clearFailure();

    await pressButton('Retry');

    expect(getListedTitles()).toEqual(['Build']);
  });

  it('withdraws Undo after 10 seconds', async () => {
    await renderDetail();
    await deleteOpenSnippet();

    await advanceTime(10_000);

    expect(screen.queryByRole('button', { name: 'Undo', disabled: false })).toBeNull();
  });
});

it('opens a duplicate after creating it', async () => {
  await renderDetail();
  await pressButton('More actions');

  await pressButton('Duplicate');

  expect(screen.getByRole('heading', { name: 'Build (copy)' })).toBeOnTheScreen();
});

describe('placeholders', () => {
  const code = 'ssh -p {{port=22}} {{user}}@{{host}}';

  it('does not offer "Fill in and copy" for code without placeholders', async () => {
    await renderDetail({ code: '<p>{{ msg }}</p>' });

    expect(screen.queryByRole('button', { name: 'Fill in and copy' })).toBeNull();
  });

  it('copies the code as stored on Copy', async () => {
    const { clipboard } = await renderDetail({ code });

    await pressButton('Copy');

    expect(clipboard.text).toBe('ssh -p {{port=22}} {{user}}@{{host}}');
  });

  it('copies the entered value, else the default, else the name', async () => {
    const { clipboard } = await renderDetail({ code });
    await pressButton('Fill in and copy');
    await enterText('host', 'staging');

    await pressButton('Copy');

    expect(clipboard.text).toBe('ssh -p 22 user@staging');
  });

  it('keeps a typed "--" that iOS turns into a dash', async () => {
    const { clipboard } = await renderDetail({ code: 'git push {{flag}}' });
    await pressButton('Fill in and copy');
    await enterText('flag', '-');
    await enterText('flag', '—');

    await pressButton('Copy');

    expect(clipboard.text).toBe('git push --');
  });

  it('keeps the entered values when the sheet is reopened', async () => {
    await renderDetail({ code });
    await pressButton('Fill in and copy');
    await enterText('host', 'staging');
    await pressButton('Close');

    await pressButton('Fill in and copy');

    expect(screen.getByLabelText('host')).toHaveDisplayValue('staging');
  });

  it('counts a filled copy as a copy', async () => {
    await renderDetail({ code });
    await pressButton('Fill in and copy');

    await pressButton('Copy');

    expect(screen.getByLabelText('Copied, 1 time')).toBeOnTheScreen();
  });
});
