import { screen } from '@testing-library/react-native';
import { buildDraftContent } from '../../fakes/buildDraftContent';
import { advanceTime, flushUpdates } from '../../support/clockHelpers';
import { createTestServices } from '../../support/createTestServices';
import {
  enterText,
  pressBackButton,
  pressButton,
  pressControl,
  pressTab,
  sendAppToBackground,
} from '../../support/eventHelpers';
import { renderApp } from '../../support/renderApp';
import { seedSnippets } from '../../support/seedSnippets';
import { PHONE, TABLET_LANDSCAPE } from '../../support/windowHelpers';
import { fillRequiredFields, openNewSnippet, openStoredSnippet, pressNewSnippet, readSnippets } from './editorHelpers';

const DRAFT_DELAY_MS = 500;

async function resumeDraftOfStoredSnippet() {
  const services = await createTestServices();
  const [snippetId] = await seedSnippets(services.repository, [{ code: 'stored code' }]);
  await services.repository.drafts.saveDraft(snippetId, buildDraftContent({ code: 'draft code' }));
  await renderApp(services);
  await pressButton('Continue');
  return services;
}

describe('writing', () => {
  it('stores a draft shortly after a change, and leaves the snippet unchanged', async () => {
    const { repository, snippetId } = await openStoredSnippet({ code: 'stored code' });
    await enterText('Code', 'edited code');

    await advanceTime(DRAFT_DELAY_MS);

    expect(await repository.drafts.getDraft(snippetId)).toMatchObject({ code: 'edited code' });
    expect(await repository.snippets.getCode(snippetId)).toBe('stored code');
  });

  it('stores a draft at once when the app goes to the background', async () => {
    const { repository } = await openNewSnippet();
    await enterText('Tags', 'one,tw');

    await sendAppToBackground();

    expect(await repository.drafts.getDraft(null)).toMatchObject({ tags: ['one'], pendingTag: 'tw' });
  });

  it('stores a pending draft when the editor is unmounted', async () => {
    const { repository } = await openNewSnippet();
    await enterText('Code', 'typed code');

    screen.unmount();

    expect(await repository.drafts.getDraft(null)).toMatchObject({ code: 'typed code' });
  });

  it('deletes the draft when the change is reverted', async () => {
    const { repository } = await openStoredSnippet({ code: 'stored code' });
    await enterText('Code', 'edited code');
    await advanceTime(DRAFT_DELAY_MS);

    await enterText('Code', 'stored code');
    await pressButton('Cancel');

    expect(await repository.drafts.listDrafts()).toEqual([]);
  });

  it.each([[['Save']], [['Cancel', 'Discard']]])('leaves no draft after %j', async buttonNames => {
    const { repository } = await openNewSnippet();
    await fillRequiredFields();
    await advanceTime(DRAFT_DELAY_MS);
    await enterText('Code', 'pending change');

    for (const name of buttonNames) {
      await pressButton(name);
    }
    await advanceTime(DRAFT_DELAY_MS);

    expect(await repository.drafts.listDrafts()).toEqual([]);
  });

  it('keeps writing drafts after a failed Save', async () => {
    const { database, repository } = await openNewSnippet();
    await fillRequiredFields();
    database.failOnSql(/^COMMIT/);
    await pressButton('Save');

    await enterText('Code', 'later change');
    await advanceTime(DRAFT_DELAY_MS);

    expect(await repository.drafts.getDraft(null)).toMatchObject({ code: 'later change' });
  });

  it('removes the error of a failed Save when the next one succeeds', async () => {
    const { database } = await openNewSnippet();
    await fillRequiredFields();
    database.failOnSql(/^COMMIT/);
    await pressButton('Save');
    database.clearFailure();

    await pressButton('Save');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows an error when a draft cannot be stored', async () => {
    const { database } = await openNewSnippet();
    database.failOnSql(/INTO draft/);
    await enterText('Code', 'typed code');

    await advanceTime(DRAFT_DELAY_MS);
    await flushUpdates();

    expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t keep a draft. Check free storage.');
  });
});

describe('resuming', () => {
  it('shows the draft and says that it was restored', async () => {
    await resumeDraftOfStoredSnippet();

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('draft code');
    expect(screen.getByText('Draft restored')).toBeOnTheScreen();
  });

  it('keeps a tag rename that happened after the draft was stored', async () => {
    const services = await openStoredSnippet({ tags: ['regex'] });
    await enterText('Title', 'Edited');
    screen.unmount();
    const [tag] = await services.repository.tags.listTags();
    await services.repository.tags.renameTag(tag.id, 'regexp');
    await renderApp(services);
    await pressButton('Continue');

    await pressButton('Save');

    expect(await services.repository.snippets.getSnippet(services.snippetId)).toMatchObject({
      title: 'Edited',
      tags: ['regexp'],
    });
  });

  it('deletes the draft when its changes are reverted', async () => {
    const { repository } = await resumeDraftOfStoredSnippet();

    await enterText('Code', 'stored code');
    await advanceTime(DRAFT_DELAY_MS);

    expect(await repository.drafts.listDrafts()).toEqual([]);
  });

  it('opens the detail after Save', async () => {
    await resumeDraftOfStoredSnippet();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  });

  it('counts the draft as unsaved changes', async () => {
    await resumeDraftOfStoredSnippet();

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('replaces the draft with the stored snippet on Start over', async () => {
    const { repository } = await resumeDraftOfStoredSnippet();
    await pressButton('Start over');

    await pressButton('Discard');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('stored code');
    expect(await repository.drafts.listDrafts()).toEqual([]);
  });

  it.each([PHONE, TABLET_LANDSCAPE])('saves a draft to the collection that it was resumed from at %j', async size => {
    const services = await createTestServices();
    await services.repository.collections.createCollection({ name: 'Work', color: '#58a6ff' });
    await services.repository.drafts.saveDraft(null, buildDraftContent({ title: 'Resumed' }));
    await renderApp(services, size);
    await pressTab(/Collections/);
    await pressButton(/^Work/);
    await pressNewSnippet();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Resumed' })).toBeOnTheScreen();
    expect(await readSnippets(services)).toMatchObject([{ collections: [{ name: 'Work' }] }]);
  });
});

describe('discard prompt', () => {
  it('does not appear when nothing was edited', async () => {
    await openStoredSnippet({ code: 'a\r\nb' });

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it.each(['Title', 'Code', 'Description', 'Tags'])('appears on Android Back after a change of %s', async label => {
    const services = await openNewSnippet();
    await enterText(label, 'typed');

    await pressBackButton(services);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('appears after a change of language', async () => {
    await openStoredSnippet();
    await pressButton('Language: Python');
    await pressControl('radio', 'Bash');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text on Keep editing', async () => {
    await openNewSnippet();
    await enterText('Code', 'typed code');
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('typed code');
  });
});
