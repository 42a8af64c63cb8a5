import { applyImport } from '../../../../src/features/backup/operations/importLibrary';
import { SAMPLE_FILES } from '../../../formats/sampleFiles';
import { createTestServices } from '../../../support/createTestServices';
import {
  buildFileSnippets,
  buildFileText,
  importContent,
  inspectContent,
  readSnapshot,
  restoreContent,
} from './operationHelpers';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await importContent(services, buildFileText({ snippets: buildFileSnippets(8, 'stored') }));
});

describe('inspectBackup', () => {
  it('gives both counts and the date for the warning, and changes nothing', async () => {
    const content = buildFileText({ kind: 'backup', exportedAt: '1970-01-01T00:00:05.000Z' });
    expect(await inspectContent(services, content)).toMatchObject({
      status: 'restorable',
      restorePlan: { backupSnippetCount: 0, storedSnippetCount: 8, exportedAt: 5_000 },
    });
    expect((await readSnapshot(services)).snippetCount).toBe(8);
  });

  it('refuses a backup with an invalid item, and names the item', async () => {
    const snippets = [...buildFileSnippets(2), { title: 'Proxy', code: '' }];
    expect(await inspectContent(services, buildFileText({ kind: 'backup', snippets }))).toMatchObject({
      status: 'invalidItems',
      failureReport: { addedCount: 0, failedCount: 1, notices: [{ subject: { name: 'Proxy' } }] },
    });
  });

  it.each(['export', undefined])('refuses kind %s with a plan that imports the file', async kind => {
    const { status, importPlan } = await inspectContent(
      services,
      buildFileText({ kind, snippets: buildFileSnippets(2) }),
    );
    expect(status).toBe('notBackup');
    await applyImport(services, importPlan);
    expect((await readSnapshot(services)).snippetCount).toBe(10);
  });

  it('rejects a file that is not a snippet file', async () => {
    await expect(inspectContent(services, '{}')).rejects.toMatchObject({ problem: { code: 'unexpectedShape' } });
  });
});

describe('applyRestore', () => {
  it('replaces the library and the settings', async () => {
    expect(await restoreContent(services, SAMPLE_FILES.backup.text)).toMatchObject({ addedCount: 1, failedCount: 0 });
    expect(await readSnapshot(services)).toMatchObject({
      snippets: [{ id: 'snippet-1' }],
      settings: { fontSize: 20, accentColor: '#7cd992', viewMode: 'list', sortMode: 'title', locale: 'zh' },
    });
  });

  it('changes nothing when the commit fails', async () => {
    const libraryBefore = await readSnapshot(services);
    services.database.failOnSql(/^COMMIT/);
    await expect(restoreContent(services, SAMPLE_FILES.backup.text)).rejects.toThrow('SQLITE_FULL');
    services.database.clearFailure();
    expect(await readSnapshot(services)).toEqual(libraryBefore);
  });
});
