import { expect } from '@playwright/test';
import { getField, waitForDraft } from '../support/editor';
import { getButton, getCard, openEmptyLibrary, openSampleLibrary, setDatabaseMode } from '../support/preview';
import { captureErrorAndLoading } from './captureErrorAndLoading';
import type { Scenario } from './scenario';

const PYTHON_CODE = String.raw`import re

EMAIL = re.compile(
    r"[\w.+-]+@[\w-]+\.[\w.]+"
)
def is_email(text):
    return bool(EMAIL.fullmatch(text))`;

export const editorScenarios: Record<string, Scenario> = {
  async editorForm({ page, messages, captureState }) {
    const { common, editor, library, snippet } = messages;
    await openEmptyLibrary(page);
    await getButton(page, library.newSnippet).first().click();
    await expect(getField(page, editor.title)).toBeVisible();
    await captureState('empty');

    await getButton(page, common.save).click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    await captureState('invalid');

    await getField(page, editor.title).fill('Regex email');
    await getField(page, editor.code).fill(PYTHON_CODE);
    await expect(getButton(page, editor.detectedLanguage('Python'))).toBeVisible();
    await captureState('typing');

    await getButton(page, snippet.fullScreen).click();
    await expect(page.getByText(editor.caretPosition(7, 39))).toBeVisible();
    await captureState('full-screen');
    await getButton(page, common.done).click();

    await getButton(page, `${snippet.category}, ${common.none}`).click();
    await expect(page.getByText(editor.noCategories)).toBeVisible();
    await captureState('no-categories');
    await page.getByRole('searchbox').fill('Validation');
    await getButton(page, common.createNamed('Validation')).click();

    await getField(page, editor.tags).fill('regex, forms,e/mail');
    await expect(page.getByRole('alert')).toHaveCount(1);
    await captureState('filled');

    await getButton(page, common.cancel).click();
    await expect(page.getByText(editor.discardTitle)).toBeVisible();
    await captureState('discard');
  },

  async editorPickers({ page, messages, captureState }) {
    const { editor, snippet } = messages;
    await openSampleLibrary(page);
    await page.evaluate(() => navigator.clipboard.writeText('export default useDebounce;'));
    await getCard(page, 'useDebounce hook').click();
    await getButton(page, snippet.edit).click();
    await expect(getButton(page, editor.removeTag('react'))).toBeVisible();
    await captureState('stored-snippet');

    const buttonNamesByState = {
      language: editor.currentLanguage('TypeScript'),
      paste: editor.paste,
      category: new RegExp(`^${snippet.category}, `),
      collections: new RegExp(`^${snippet.collections}, `),
    };
    for (const [stateName, buttonName] of Object.entries(buttonNamesByState)) {
      await getButton(page, buttonName).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await captureState(stateName);
      await page.keyboard.press('Escape');
    }
  },

  async editorDraft({ page, messages, captureState }) {
    const { common, editor, library } = messages;
    await openEmptyLibrary(page);
    await getButton(page, library.newSnippet).first().click();
    await getField(page, editor.code).fill(PYTHON_CODE);
    await getField(page, editor.title).fill('Regex email');
    await waitForDraft(page, 'Regex email');
    await page.reload();
    await expect(page.getByText(library.draftTitle)).toBeVisible();
    await captureState('banner');

    await captureErrorAndLoading({ page, messages, captureState }, () =>
      getButton(page, library.continueDraft).click(),
    );
    await expect(getButton(page, editor.startOver)).toBeVisible();
    await captureState('restored');

    await setDatabaseMode(page, 'failing');
    await getButton(page, common.save).click();
    await expect(page.getByRole('alert')).toHaveText(common.writeFailed);
    await captureState('save-error');
  },
};
