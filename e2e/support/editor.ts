import { expect, type Page } from '@playwright/test';
import { getButton } from './preview';

interface SnippetFields {
  title: string;
  code: string;
  /** A language's name, key or alias. Without it, the editor detects the language. */
  language?: string;
  description?: string;
  tags?: string[];
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Goes through the editor from the Library, and returns to the Library. */
export async function createSnippet(page: Page, { title, code, language, description = '', tags = [] }: SnippetFields) {
  await getButton(page, 'New snippet').first().click();
  await getField(page, 'Title').fill(title);
  await getField(page, 'Code').fill(code);
  await getField(page, 'Description').fill(description);
  await getField(page, 'Tags').fill(tags.join(','));
  if (language !== undefined) {
    await getButton(page, /^Language: /).click();
    await page.getByRole('searchbox', { name: 'Find a language' }).fill(language);
    await page.getByRole('dialog').getByRole('radio').first().click();
  }
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();

  // A tablet in landscape shows the Library beside the detail, and has no Back button.
  if (await getButton(page, 'Back').isVisible()) {
    await getButton(page, 'Back').click();
  }
}

/** Waits until a draft with this title is stored. The Library, which is hidden under the editor, then names it. */
export async function waitForDraft(page: Page, title: string) {
  await expect(page.getByText(title, { exact: true })).toBeAttached();
}
