import { backUpLibrary, exportSnippets } from '../../../../src/features/backup/operations/exportLibrary';
import { buildSnippetInput } from '../../../fakes/buildSnippetInput';
import { SAMPLE_FILES } from '../../../formats/sampleFiles';
import { createTestServices } from '../../../support/createTestServices';
import {
  buildFileSnippets,
  buildFileText,
  createBackupText,
  getRefusalMessage,
  importContent,
  restoreContent,
} from './operationHelpers';

const NOW = new Date(2025, 2, 9, 23, 30);

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  services = await createTestServices();
});

function seedLibrary(snippets, collections = []) {
  return importContent(services, buildFileText({ snippets, collections }));
}

async function createExport(snippetIds = null, onProgress = undefined) {
  await exportSnippets(services, snippetIds, onProgress);
  return JSON.parse(services.shareSheet.sharedFiles.at(-1).text);
}

async function getLastBackupAt() {
  return (await services.repository.settings.getBackupStatus()).lastBackupAt;
}

describe('exportSnippets', () => {
  it('writes snippets and collections, without settings or history', async () => {
    await restoreContent(services, SAMPLE_FILES.backup.text);
    expect(await createExport()).toEqual({
      format: 'snippet-library',
      schemaVersion: 1,
      exportedAt: NOW.toISOString(),
      kind: 'export',
      snippets: [
        {
          id: 'snippet-1',
          title: 'Größe 大小 📏',
          code: 'os.path.getsize(path)',
          description: 'In bytes',
          language: 'python',
          category: 'Utilities',
          tags: ['file-system', 'हिंदी'],
          isFavorite: true,
          isPinned: true,
          pinnedAt: 3_000,
          copyCount: 2,
          lastCopiedAt: 4_000,
          createdAt: 1_000,
          updatedAt: 2_000,
        },
      ],
      collections: [{ name: 'Work', color: '#58a6ff', snippetIds: ['snippet-1'] }],
    });
  });

  it.each([
    [null, 'library-2025-03-09.json'],
    [['id-0'], 'snippets-2025-03-09.json'],
  ])('names the file for the selection %j as %s', async (snippetIds, name) => {
    await exportSnippets(services, snippetIds);
    expect(services.shareSheet.sharedFiles).toMatchObject([{ name, mimeType: 'application/json' }]);
  });

  it('writes only the selected snippets and their collections', async () => {
    await seedLibrary(buildFileSnippets(3), [
      { name: 'Work', snippetIds: ['id-0', 'id-1'] },
      { name: 'Private', snippetIds: ['id-2'] },
    ]);
    expect(await createExport(['id-1'])).toMatchObject({
      snippets: [{ id: 'id-1' }],
      collections: [{ name: 'Work', snippetIds: ['id-1'] }],
    });
  });

  it('writes a file whose import skips every snippet', async () => {
    await seedLibrary(buildFileSnippets(5));
    await exportSnippets(services, null);
    const report = await importContent(services, services.shareSheet.sharedFiles[0].text);
    expect(report).toMatchObject({ addedCount: 0, updatedCount: 0, skippedCount: 5, failedCount: 0 });
  });

  it('writes each snippet once on a second export in one day', async () => {
    await seedLibrary(buildFileSnippets(2));
    await createExport();
    expect((await createExport()).snippets).toHaveLength(2);
  });

  it('writes each snippet once when one is edited between two pages', async () => {
    await seedLibrary(buildFileSnippets(30).map(snippet => ({ ...snippet, code: 'x'.repeat(200_000) })));
    const edits = [];

    const { snippets } = await createExport(null, () => {
      edits.push(services.repository.snippets.updateSnippet(`id-${edits.length}`, buildSnippetInput()));
    });
    await Promise.all(edits);

    expect(edits.length).toBeGreaterThan(1);
    expect(snippets).toHaveLength(30);
    expect(new Set(snippets.map(snippet => snippet.id)).size).toBe(30);
  });

  it('keeps the shared file for the receiving app', async () => {
    await exportSnippets(services, null);
    expect(services.fileSystem.listPaths()).toHaveLength(1);
  });

  it.each([
    ['fileSystem', 'appendText'],
    ['shareSheet', 'shareFile'],
  ])('rejects and deletes the file when %s.%s fails', async (serviceName, methodName) => {
    services[serviceName][methodName].mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(exportSnippets(services, null)).rejects.toThrow('ENOSPC');
    expect(services.fileSystem.listPaths()).toEqual([]);
  });

  it('does not share a file that an import would refuse', async () => {
    services.fileSystem.getByteCount.mockResolvedValueOnce(250_000_000);
    expect((await getRefusalMessage(exportSnippets(services, null))).cause).toBe(
      'The file would be 250 MB, and Snipwell opens files up to 200 MB. Select snippets in the Library and export them in parts.',
    );
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });
});

describe('backUpLibrary', () => {
  it('also writes settings, history, unused tags and membership times', async () => {
    await restoreContent(services, SAMPLE_FILES.backup.text);
    expect(JSON.parse(await createBackupText(services))).toMatchObject({
      kind: 'backup',
      snippets: [{ versions: [{ code: 'os.stat(path).st_size', savedAt: 1_000 }] }],
      collections: [{ addedAt: [1_500] }],
      tags: expect.arrayContaining([{ name: 'unused', createdAt: 500 }]),
      categories: [{ name: 'Utilities', createdAt: 600 }],
      settings: { fontSize: 20, accentColor: '#7cd992', viewMode: 'list', sortMode: 'title', schemaVersion: 1 },
    });
  });

  it('records the backup when the dialog reports success', async () => {
    expect(await backUpLibrary(services)).toBe('saved');
    expect(await getLastBackupAt()).toBe(NOW.getTime());
  });

  it('does not record a canceled backup', async () => {
    services.documentPicker.saveFile.mockResolvedValueOnce('canceled');
    expect(await backUpLibrary(services)).toBe('canceled');
    expect(await getLastBackupAt()).toBeNull();
  });

  it('does not record a backup that the dialog fails to write', async () => {
    services.documentPicker.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(backUpLibrary(services)).rejects.toThrow('ENOSPC');
    expect(await getLastBackupAt()).toBeNull();
  });

  it('deletes its cache file', async () => {
    await backUpLibrary(services);
    expect(services.fileSystem.listPaths()).toEqual([]);
  });
});
