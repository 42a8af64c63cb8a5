import { screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { advanceTime } from '../../support/clockHelpers';
import { enterText, pressBackButton, pressButton, pressControl, sendEvent } from '../../support/eventHelpers';
import { openNewSnippet, openStoredSnippet, pasteText, readSnippets } from './editorHelpers';

const SHELL_SCRIPT = '#!/bin/bash\nls';

function getInputText() {
  return screen.getByLabelText('Code').props.value;
}

describe('input', () => {
  it('highlights the code while the input is not focused', async () => {
    await pasteText(await openNewSnippet(), '#!/usr/bin/env python\npass');

    expect(screen.getByText('pass', { includeHiddenElements: true })).toHaveStyle({ color: '#ff7b72' });
  });

  it('keeps the ASCII quote when iOS curls it', async () => {
    await openStoredSnippet({ code: 'a = ' });

    await enterText('Code', 'a = “');

    expect(getInputText()).toBe('a = "');
  });

  it('re-renders only the code field on a keystroke', async () => {
    await openStoredSnippet({ code: 'a', tags: ['regex'] });
    await sendEvent('Code', 'focus');
    await enterText('Code', 'ab');
    const propsByElement = new Map(screen.getAllByLabelText(/./).map(element => [element, element.props]));

    await enterText('Code', 'abc');

    const renderedElements = screen.getAllByLabelText(/./).filter(item => item.props !== propsByElement.get(item));
    expect(renderedElements.map(element => element.props['aria-label'])).toEqual(['Code']);
  });
});

describe('key row', () => {
  it('inserts a symbol at the caret, and moves the caret past it', async () => {
    await openStoredSnippet({ code: 'ab' });
    await sendEvent('Code', 'focus');
    await sendEvent('Code', 'selectionChange', { selection: { start: 1, end: 1 } });

    await pressButton('{');

    expect(screen.getByLabelText('Code').props).toMatchObject({ value: 'a{b', selection: { start: 2, end: 2 } });
  });

  it('leaves the selection to the input while the user types', async () => {
    await openStoredSnippet({ code: 'a' });
    await sendEvent('Code', 'focus');
    await pressButton('{');

    await enterText('Code', 'a{b');

    expect(screen.getByLabelText('Code').props.selection).toBeUndefined();
  });

  it('disables Undo in a newly opened snippet', async () => {
    await openStoredSnippet();

    await sendEvent('Code', 'focus');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('disappears when the input loses the focus', async () => {
    await openNewSnippet();
    await sendEvent('Code', 'focus');

    await sendEvent('Code', 'blur');

    expect(screen.queryByLabelText('Code keys')).toBeNull();
  });
});

describe('full screen', () => {
  it('shows the line and column of the caret', async () => {
    await openStoredSnippet({ code: 'one\r\ntwo\r\n' });
    await pressButton('Full screen');

    await sendEvent('Code', 'selectionChange', { selection: { start: 6, end: 6 } });

    expect(screen.getByText('Ln 2, Col 3')).toBeOnTheScreen();
  });

  it('has the native input focus itself on Android', async () => {
    await openNewSnippet();
    jest.replaceProperty(Platform, 'OS', 'android');

    await pressButton('Full screen');
    jest.replaceProperty(Platform, 'OS', 'ios');

    expect(screen.getByLabelText('Code')).toHaveProp('autoFocus', true);
  });

  it('does not focus the inline input on Done', async () => {
    await openNewSnippet();
    await pressButton('Full screen');
    jest.mocked(TextInput.prototype.focus).mockClear();

    await pressButton('Done');

    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  });

  it('shares the undo history with the inline input', async () => {
    await openStoredSnippet({ code: 'a' });
    await enterText('Code', 'a + b');
    await pressButton('Full screen');

    await pressButton('Undo');

    expect(getInputText()).toBe('a');
  });

  it('returns to the form on Android Back, with every unsaved value', async () => {
    const services = await openNewSnippet();
    await enterText('Title', 'Typed title');
    await enterText('Tags', 'one,two');
    await pressButton('Full screen');
    await enterText('Code', 'typed code');

    await pressBackButton(services);

    await pressButton('Save');
    const expected = { title: 'Typed title', code: 'typed code', tags: ['one', 'two'] };
    expect(await readSnippets(services)).toMatchObject([expected]);
  });
});

describe('paste', () => {
  it('does not read the clipboard until Paste is pressed', async () => {
    const { clipboard } = await openNewSnippet();

    await sendEvent('Code', 'focus');

    expect(clipboard.readText).not.toHaveBeenCalled();
  });

  it('saves the text byte for byte', async () => {
    const code = 'build:\r\n\tmake all  \n“a” — b\rc\r\n';
    const services = await openNewSnippet();
    await enterText('Title', 'Pasted');
    await pasteText(services, code);

    await pressButton('Save');

    expect(await readSnippets(services)).toMatchObject([{ code }]);
  });

  it('reports 200,001 characters at once, without truncating them', async () => {
    await pasteText(await openNewSnippet(), 'a'.repeat(200_001));

    expect(screen.getByRole('alert')).toHaveTextContent('The code has 200,001 characters. The limit is 200,000.');
    expect(getInputText()).toHaveLength(200_001);
  });

  it('inserts at the caret of a focused input', async () => {
    const services = await openStoredSnippet({ code: 'ad' });
    await sendEvent('Code', 'focus');
    await sendEvent('Code', 'selectionChange', { selection: { start: 1, end: 1 } });

    await pasteText(services, 'bc');

    expect(getInputText()).toBe('abcd');
  });

  it.each([
    ['Add to the end', 'old\nnew'],
    ['Replace the code', 'new'],
    ['Close', 'old'],
  ])('asks first when there is code but no caret, and applies "%s"', async (choice, expected) => {
    await pasteText(await openStoredSnippet({ code: 'old' }), 'new');

    await pressButton(choice);

    expect(getInputText()).toBe(expected);
  });

  it('says so when the clipboard has no text', async () => {
    await pasteText(await openNewSnippet(), '');

    expect(screen.getByRole('alert')).toHaveTextContent('There is no text to paste.');
  });

  it('shows an error when the clipboard call throws', async () => {
    const { clipboard } = await openNewSnippet();
    clipboard.readText.mockRejectedValueOnce(new Error('clipboard unavailable'));

    await pressButton('Paste');

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t paste. Try again.');
  });
});

describe('language', () => {
  it.each([
    [SHELL_SCRIPT, 'Language: Bash, detected'],
    ['buy milk', 'Language: Plain text'],
  ])('labels %j with "%s" after a pause in typing', async (code, expected) => {
    await openNewSnippet();
    await sendEvent('Code', 'focus');
    await enterText('Code', code);

    await advanceTime(300);

    expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
  });

  it('saves the detected language without waiting for the pause', async () => {
    const services = await openNewSnippet();
    await enterText('Title', 'List');
    await sendEvent('Code', 'focus');
    await enterText('Code', SHELL_SCRIPT);

    await pressButton('Save');

    expect(await readSnippets(services)).toMatchObject([{ language: 'bash' }]);
  });

  it('stops detecting once the user chooses a language', async () => {
    const services = await openNewSnippet();
    await pressButton('Language: Plain text');
    await pressControl('radio', 'Plain text');

    await pasteText(services, SHELL_SCRIPT);

    expect(screen.getByRole('button', { name: 'Language: Plain text' })).toBeOnTheScreen();
  });

  it('lists the best match of an alias first', async () => {
    await openNewSnippet();
    await pressButton('Language: Plain text');

    await enterText('Find a language', 'sh');

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Bash');
  });
});
