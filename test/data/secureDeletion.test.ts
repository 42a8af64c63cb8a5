import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildDraftContent } from '../fakes/buildDraftContent';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { database, repository } from './repositoryFixture';
import { buildLibraryRecords, createSnippet, mergeSnippets, updateSnippet } from './repositoryHelpers';

function countVacuums() {
  return database.statements.filter(sql => sql === 'VACUUM').length;
}

function listMarkersInFile() {
  const fileText = Buffer.from(database.exportBytes()).toString('latin1');
  return [...new Set(fileText.toLowerCase().match(/secret_[a-z\d]+_/g))].sort();
}

describe('with marked text in every table', () => {
  let snippetId;

  beforeEach(async () => {
    await createSnippet(repository);
    snippetId = await createSnippet(repository, { code: 'SECRET_VERSION_' });
    await updateSnippet(repository, snippetId, {
      title: 'SECRET_TITLE_',
      code: 'SECRET_CODE_\n'.repeat(5_000),
      description: 'SECRET_DESCRIPTION_',
    });
    await repository.drafts.saveDraft(snippetId, buildDraftContent({ code: 'SECRET_DRAFT_' }));
  });

  it('finds the text before any deletion', () => {
    expect(listMarkersInFile()).toEqual([
      'secret_code_',
      'secret_description_',
      'secret_draft_',
      'secret_title_',
      'secret_version_',
    ]);
  });

  it.each([
    ['deleting the snippet', () => repository.snippets.deleteSnippets([snippetId])],
    ['deleting all data', () => repository.library.deleteAllData()],
    ['a restore', () => repository.library.restoreRecords(buildLibraryRecords([]), DEFAULT_SETTINGS)],
  ])('leaves none of it in the file after %s', async (_description, deleteText) => {
    await deleteText();
    expect(listMarkersInFile()).toEqual([]);
  });

  it('overwrites the deleted rows and resolves when VACUUM fails', async () => {
    database.failOnSql(/VACUUM/);
    await repository.snippets.deleteSnippets([snippetId]);
    expect(listMarkersInFile()).toEqual([]);
  });

  it('erases a cleared history', async () => {
    await repository.history.clearHistory(snippetId);
    expect(listMarkersInFile()).not.toContain('secret_version_');
  });

  it('erases a discarded draft', async () => {
    await repository.drafts.deleteDraft(snippetId);
    expect(listMarkersInFile()).not.toContain('secret_draft_');
  });
});

async function deleteSnippetsAfterRowMoves() {
  // With this seed, secure_delete alone leaves a stale copy.
  const edits = fc.sample(fc.tuple(fc.nat(99), fc.nat(100)), { seed: 3, numRuns: 300, unbiased: true });
  for (const [updatedAt, [index, tokenCount]] of edits.entries()) {
    const marker = index % 4 === 0 ? 'secret_deleted_' : 'secret_kept_';
    const code = Array.from({ length: tokenCount + 1 }, (_item, tokenIndex) => marker + tokenIndex).join(' ');
    await mergeSnippets(repository, [{ id: String(index), code, updatedAt }]);
  }

  await repository.snippets.deleteSnippets(Array.from({ length: 25 }, (_item, index) => String(index * 4)));
}

it('erases the stale copies that moving rows between pages leaves behind', async () => {
  await deleteSnippetsAfterRowMoves();

  expect(listMarkersInFile()).not.toContain('secret_deleted_');
});

describe('after a deletion from a file of over 1 MB', () => {
  beforeEach(async () => {
    await repository.drafts.saveDraft(null, buildDraftContent({ code: 'a'.repeat(1_100_000) }));
    await mergeSnippets(repository, [{ id: 'a' }, { id: 'b' }]);
    await repository.snippets.deleteSnippets(['a']);
  });

  it('defers VACUUM', () => {
    expect(countVacuums()).toBe(0);
  });

  it('runs VACUUM once for two concurrent calls', async () => {
    await Promise.all([repository.library.runPendingVacuum(), repository.library.runPendingVacuum()]);

    expect(countVacuums()).toBe(1);
  });

  it('runs VACUUM again for a deletion that was requested during one', async () => {
    await Promise.all([repository.library.runPendingVacuum(), repository.snippets.deleteSnippets(['b'])]);
    await repository.library.runPendingVacuum();

    expect(countVacuums()).toBe(2);
  });

  it('erases the stale copies in runPendingVacuum, also after a restart', async () => {
    await deleteSnippetsAfterRowMoves();
    const reopenedRepository = await createFakeRepository(database);

    await reopenedRepository.library.runPendingVacuum();

    expect(listMarkersInFile()).not.toContain('secret_deleted_');
  });
});

it.each([
  ['deleting all data', () => repository.library.deleteAllData()],
  ['a restore', () => repository.library.restoreRecords(buildLibraryRecords([]), DEFAULT_SETTINGS)],
])('releases the disk space after %s', async (_description, clearLibrary) => {
  const emptyByteCount = database.exportBytes().length;
  await createSnippet(repository, { code: 'a'.repeat(200_000) });

  await clearLibrary();

  expect(database.exportBytes().length).toBe(emptyByteCount);
});
