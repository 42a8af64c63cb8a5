import { expect, type Page } from '@playwright/test';
import { createSnippet, getField, waitForDraft } from './support/editor';
import { getButton, getCard, openEmptyLibrary, readClipboard, test } from './support/preview';

const MAKEFILE = '# Größe 构建 🚀\r\n.PHONY: build\r\nbuild:\r\n\t$(CC) -o "$@" main.c  \r\n\r\n';

function writeClipboard(page: Page, text: string) {
  return page.evaluate(value => navigator.clipboard.writeText(value), text);
}

async function openNewSnippet(page: Page) {
  await getButton(page, 'New snippet').first().click();
}

async function expectCopiedText(page: Page, expectedText: string) {
  await expect.poll(() => readClipboard(page)).toBe(expectedText);
}

test.beforeEach(({ page }) => openEmptyLibrary(page));

test('the first launch shows the empty state and stores no snippet', async ({ page }) => {
  await expect(page.getByText('No snippets yet')).toBeVisible();

  await page.reload();

  await expect(page.getByText('No snippets yet')).toBeVisible();
});

test('a new snippet is copied from its card and counts the copy', async ({ page }) => {
  await createSnippet(page, {
    title: 'Regex email',
    code: 'EMAIL = r"\\S+@\\S+"',
    language: 'Python',
    tags: ['regex'],
  });

  await getButton(page, 'Copy: Regex email').click();

  await expect(page.getByRole('status')).toHaveText('Copied');
  await expectCopiedText(page, 'EMAIL = r"\\S+@\\S+"');
  await getButton(page, 'Regex email, Python').click();
  await expect(page.getByRole('group', { name: 'Copied, 1 time' })).toBeVisible();
});

test('saving empty code shows an inline error and stores no snippet', async ({ page }) => {
  await openNewSnippet(page);
  await getField(page, 'Title').fill('No code');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('The code is empty.');
  await page.reload();
  await expect(page.getByText('No snippets yet')).toBeVisible();
});

test('a failed validation scrolls to the first error', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openNewSnippet(page);
  await getField(page, 'Tags').fill('e/mail');
  await expect(getField(page, 'Title')).not.toBeInViewport();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert').filter({ hasText: 'The title is missing.' })).toBeInViewport({ ratio: 1 });
});

test('the focused code input stays in view when a keyboard reduces the height', async ({ page }) => {
  await openNewSnippet(page);
  await getField(page, 'Code').focus();

  await page.setViewportSize({ width: 390, height: 260 });

  await expect(getField(page, 'Code')).toBeInViewport({ ratio: 1 });
});

test('pasted code is copied byte for byte after a save and a reload', async ({ page }) => {
  await writeClipboard(page, MAKEFILE);
  await openNewSnippet(page);
  await getField(page, 'Title').fill('Build');
  await getButton(page, 'Paste').click();
  await expect(getButton(page, 'Language: Makefile, detected')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
  await writeClipboard(page, 'other text');

  await page.reload();
  await getButton(page, 'Copy: Build').click();

  await expectCopiedText(page, MAKEFILE);
});

test('the keyboard and the key row type at one caret', async ({ page }) => {
  await openNewSnippet(page);
  await getField(page, 'Code').click();

  await getButton(page, '{').click();
  await page.keyboard.press('Enter');
  await getButton(page, 'Indent').click();
  await page.keyboard.type('a\nb\n');
  await getButton(page, 'Outdent').click();
  await getButton(page, '}').click();
  await getButton(page, 'Move cursor left').click();
  await page.keyboard.type('c');

  await expect(getField(page, 'Code')).toHaveValue('{\n  a\n  b\nc}');
});

test('a tap on the highlighted code puts the caret there', async ({ page }) => {
  await openNewSnippet(page);
  await getField(page, 'Code').fill('host = db\n\tport = 1234 + base');
  await getField(page, 'Title').focus();
  await expect(page.getByRole('toolbar')).toBeHidden();

  // Line 2 after 13 columns. The highlighted code covers the input, and receives the click.
  await getField(page, 'Code').click({ position: { x: 111, y: 40 }, force: true });
  await page.keyboard.type('_');

  await expect(getField(page, 'Code')).toHaveValue('host = db\n\tport = 12_34 + base');
});

test('an edit continues after a reload', async ({ page }) => {
  await openNewSnippet(page);
  await getField(page, 'Code').fill('SELECT 1');
  await getField(page, 'Title').fill('Unfinished');
  await waitForDraft(page, 'Unfinished');

  await page.reload();
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Title')).toHaveValue('Unfinished');
  await expect(getField(page, 'Code')).toHaveValue('SELECT 1');
});

test('placeholders are filled in and copied', async ({ page }) => {
  await createSnippet(page, { title: 'Tunnel', code: 'ssh -L {{port=5432}}:localhost:{{port}} {{host}}' });
  await getCard(page, 'Tunnel').click();
  await getButton(page, /^Fill in and copy/).click();

  await getField(page, 'host').fill('staging');
  await getButton(page.getByRole('dialog'), 'Copy').click();

  await expectCopiedText(page, 'ssh -L 5432:localhost:5432 staging');
});

test('an earlier version is restored', async ({ page }) => {
  await createSnippet(page, { title: 'Greeting', code: 'echo first' });
  await getCard(page, 'Greeting').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Code').fill('echo second');
  await getButton(page, 'Save').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'History').click();

  await getButton(page, 'Restore this version').click();

  await getButton(page, 'Copy').click();
  await expectCopiedText(page, 'echo first');
});
