import { screen } from '@testing-library/react-native';
import { flushUpdates } from '../../support/clockHelpers';
import { enterText, pressButton, pressControl, pressElement, sendEvent } from '../../support/eventHelpers';
import { renderLibrary } from '../../support/renderApp';
import { resizeWindow, TABLET_LANDSCAPE } from '../../support/windowHelpers';
import { fillRequiredFields, openNewSnippet, openStoredSnippet, readSnippets } from './editorHelpers';

describe('save', () => {
  it('stores every field of a new snippet', async () => {
    const services = await openNewSnippet();
    await fillRequiredFields();
    await enterText('Description', 'Checks an address');
    await enterText('Tags', 'regex,');
    await pressButton('Language: Plain text');
    await pressControl('radio', 'Bash');
    await pressButton('Category, None');
    await enterText('Find or create a category', 'Validation');
    await pressButton('Create “Validation”');
    await pressButton('Collections, None');
    await enterText('Find or create a collection', 'Forms');
    await pressButton('Create “Forms”');
    await pressButton('Done');

    await pressButton('Save');

    expect(await readSnippets(services)).toMatchObject([
      {
        title: 'Typed title',
        code: 'typed code',
        description: 'Checks an address',
        language: 'bash',
        tags: ['regex'],
        category: { name: 'Validation' },
        collections: [{ name: 'Forms' }],
      },
    ]);
  });

  it('replaces the editor with the detail of a new snippet on a phone', async () => {
    await openNewSnippet();
    await fillRequiredFields();
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Copy: Typed title' })).toBeOnTheScreen();
  });

  it('opens a new snippet beside the list on a tablet', async () => {
    await openNewSnippet(TABLET_LANDSCAPE);
    await fillRequiredFields();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Typed title' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy: Typed title' })).toBeOnTheScreen();
  });

  it('returns to the updated detail of a stored snippet', async () => {
    await openStoredSnippet();
    await enterText('Title', 'Renamed');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  it.each([{ code: 'a\r\nb\r\n' }, { language: 'cobol85' }, { language: 'plaintext', code: '#!/bin/bash\nls' }])(
    'keeps %j when only the title is edited',
    async input => {
      const services = await openStoredSnippet(input);
      await enterText('Title', 'Renamed');

      await pressButton('Save');

      expect(await readSnippets(services)).toMatchObject([{ ...input, title: 'Renamed' }]);
    },
  );

  it('does not change updatedAt when nothing was edited', async () => {
    const services = await openStoredSnippet({ tags: ['b', 'a'] });

    await pressButton('Save');

    expect(await readSnippets(services)).toMatchObject([{ updatedAt: new Date(2027, 0, 8, 12).getTime() }]);
  });

  it('creates one snippet for two quick taps', async () => {
    const services = await openNewSnippet();
    await fillRequiredFields();

    pressElement(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(await readSnippets(services)).toHaveLength(1);
  });

  it('shows an error when the write fails', async () => {
    const { database } = await openNewSnippet();
    await fillRequiredFields();
    database.failOnSql(/^INSERT/);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t save. Check free storage and try again.');
  });

  it('keeps the text for another attempt after a failed write', async () => {
    const services = await openNewSnippet();
    await fillRequiredFields();
    services.database.failOnSql(/^INSERT/);
    await pressButton('Save');
    services.database.clearFailure();

    await pressButton('Save');

    expect(await readSnippets(services)).toMatchObject([{ title: 'Typed title', code: 'typed code' }]);
  });

  it('writes to the edited snippet when the tablet pane selects another', async () => {
    const services = await renderLibrary([{ title: 'A' }, { title: 'B' }], TABLET_LANDSCAPE);
    const otherCard = screen.getByRole('button', { name: 'B, Python' });
    await pressButton('A, Python');
    await pressButton('Edit');
    await enterText('Code', 'edited');
    pressElement(otherCard);
    await flushUpdates();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
    expect(await readSnippets(services)).toMatchObject([
      { title: 'A', code: 'edited' },
      { title: 'B', code: 'print("hello")' },
    ]);
  });
});

describe('validation', () => {
  it.each([
    ['The title is missing.', 'Title', '  '],
    ['The code is empty.', 'Code', ''],
    ['The description has 2,001 characters. The limit is 2,000.', 'Description', 'a'.repeat(2_001)],
    ['Use letters, digits and - _ + # . only.', 'Tags', 'e/mail'],
  ])('saves nothing and shows "%s"', async (expected, label, text) => {
    const services = await openNewSnippet();
    await fillRequiredFields();
    await enterText(label, text);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(await readSnippets(services)).toEqual([]);
  });

  it('removes the errors as the fields are corrected', async () => {
    await openNewSnippet();
    await pressButton('Save');

    await fillRequiredFields();

    expect(screen.queryAllByRole('alert')).toEqual([]);
  });
});

describe('tags', () => {
  it.each([
    ['regex', ['regex']],
    ['C++, c++, 配置, हिंदी', ['c++', '配置', 'हिंदी']],
  ])('saves the text %j, whose last tag is not yet a chip', async (text, tags) => {
    const services = await openStoredSnippet();
    await enterText('Tags', text);

    await pressButton('Save');

    expect(await readSnippets(services)).toMatchObject([{ tags }]);
  });

  it('creates a chip on Enter', async () => {
    await openNewSnippet();
    await enterText('Tags', 'Regex');

    await sendEvent('Tags', 'submitEditing');

    expect(screen.getByRole('button', { name: 'Remove tag regex' })).toBeOnTheScreen();
  });

  it('adds a removed tag again from the suggestions', async () => {
    const services = await openStoredSnippet({ tags: ['react', 'hooks'] });
    await pressButton('Remove tag react');
    await enterText('Tags', 're');

    await pressButton('Add tag react');

    await pressButton('Save');
    expect(await readSnippets(services)).toMatchObject([{ tags: ['hooks', 'react'] }]);
  });
});

it('removes the category', async () => {
  await openNewSnippet();
  await pressButton('Category, None');
  await enterText('Find or create a category', 'Validation');
  await pressButton('Create “Validation”');
  await pressButton('Category, Validation');

  await pressControl('radio', 'No category');

  expect(screen.getByRole('button', { name: 'Category, None' })).toBeOnTheScreen();
});

it('keeps unsaved text through a rotation', async () => {
  await openNewSnippet();
  await fillRequiredFields();

  await resizeWindow({ width: 844, height: 390 });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed title');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('typed code');
});
