import { formatNotice } from '../../../../src/features/backup/operations/formatImportProblems';
import { applyImport, planImport } from '../../../../src/features/backup/operations/importLibrary';
import { en } from '../../../../src/i18n/en';
import { zh } from '../../../../src/i18n/zh';
import { SAMPLE_FILES } from '../../../formats/sampleFiles';
import { createTestServices } from '../../../support/createTestServices';
import {
  buildFileSnippets,
  buildFileText,
  importContent,
  importDocuments,
  pickDocuments,
  readSnapshot,
} from './operationHelpers';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function importSnippets(...snippets) {
  return importContent(services, buildFileText({ snippets }));
}

function formatNotices({ notices }, messages = en) {
  return notices.map(notice => ({ status: notice.status, ...formatNotice(notice, messages) }));
}

async function listCodes() {
  return (await readSnapshot(services)).snippets.map(snippet => snippet.code).sort();
}

describe('importing an export file', () => {
  const storedSnippet = { id: 'a', title: 'A', code: 'stored', updatedAt: 2_000 };

  it('adds the valid snippets and names the one that failed', async () => {
    const report = await importSnippets(...buildFileSnippets(4), { title: 'Proxy', code: '' });
    expect(report).toMatchObject({ fileNames: ['library.json'], addedCount: 4, skippedCount: 0, failedCount: 1 });
    expect(formatNotices(report)).toEqual([{ status: 'failed', title: 'Proxy', reason: 'The code is empty.' }]);
  });

  it.each([
    ['Item 2', 'The title is missing.', en],
    ['第 2 项', '标题不能为空。', zh],
  ])('names an untitled item by its position, as %s', async (title, reason, messages) => {
    const report = await importSnippets(storedSnippet, { code: 'ls' });
    expect(formatNotices(report, messages)).toEqual([{ status: 'failed', title, reason }]);
  });

  it('stores a repaired tag and lists it as adjusted', async () => {
    const report = await importSnippets({ ...storedSnippet, tags: ['File System'] });
    expect((await readSnapshot(services)).snippets[0].tags).toEqual(['file-system']);
    expect(formatNotices(report)).toEqual([
      { status: 'adjusted', title: 'A', reason: 'The tag “File System” became “file-system”.' },
    ]);
  });

  it('lists failures before adjustments', async () => {
    const { notices } = await importSnippets({ ...storedSnippet, tags: ['A B'] }, { title: 'B' });
    expect(notices.map(notice => notice.status)).toEqual(['failed', 'adjusted']);
  });

  it('keeps the newer of two records with one id', async () => {
    const report = await importSnippets(storedSnippet, { ...storedSnippet, code: 'newer', updatedAt: 3_000 });
    expect(report).toMatchObject({ addedCount: 1, skippedCount: 1 });
    expect(await listCodes()).toEqual(['newer']);
  });

  it('replaces a stored snippet with a newer version', async () => {
    await importSnippets(storedSnippet);
    const report = await importSnippets({ ...storedSnippet, code: 'newer', updatedAt: 3_000 });
    expect(report).toMatchObject({ addedCount: 0, updatedCount: 1, skippedCount: 0 });
    expect(await listCodes()).toEqual(['newer']);
  });

  it.each([1_000, 2_000, undefined])('keeps a stored snippet when updatedAt is %s', async updatedAt => {
    await importSnippets(storedSnippet);
    const report = await importSnippets({ ...storedSnippet, code: 'other', updatedAt });
    expect(report).toMatchObject({ updatedCount: 0, skippedCount: 1 });
    expect(await listCodes()).toEqual(['stored']);
  });

  it('adds nothing on a second import of snippets without ids', async () => {
    await importSnippets({ title: 'A', code: 'a' });
    expect(await importSnippets({ title: 'A', code: 'a' })).toMatchObject({ addedCount: 0, skippedCount: 1 });
  });

  it('adds a skipped snippet to a collection and ignores an unknown id', async () => {
    await importSnippets(storedSnippet);
    const collections = [{ name: 'Work', snippetIds: ['a', 'unknown'] }];
    await importContent(services, buildFileText({ snippets: [storedSnippet], collections }));
    expect((await readSnapshot(services)).collections).toMatchObject([
      { name: 'Work', memberships: [{ snippetId: 'a' }] },
    ]);
  });

  it('does not apply the settings of a backup', async () => {
    await importContent(services, SAMPLE_FILES.backup.text);
    expect((await readSnapshot(services)).settings.fontSize).toBe(13);
  });

  it('changes nothing when the commit fails', async () => {
    const documents = await pickDocuments(services, { name: 'a.json', content: SAMPLE_FILES.backup.text });
    const plan = await planImport(services, 'snipwell', documents);
    services.database.failOnSql(/^COMMIT/);
    await expect(applyImport(services, plan)).rejects.toThrow('SQLITE_FULL');
    services.database.clearFailure();
    expect(await readSnapshot(services)).toMatchObject({ snippets: [], collections: [], tags: [], categories: [] });
  });

  it('reports rising progress up to 1 while it reads and writes 800 snippets', async () => {
    const content = buildFileText({ snippets: buildFileSnippets(800) });
    const documents = await pickDocuments(services, { name: 'a.json', content });
    const readFractions = [];
    const writeFractions = [];

    const plan = await planImport(services, 'snipwell', documents, fraction => readFractions.push(fraction));
    await applyImport(services, plan, fraction => writeFractions.push(fraction));

    for (const fractions of [readFractions, writeFractions]) {
      expect(fractions[0]).toBeLessThan(1);
      expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
      expect(fractions.at(-1)).toBe(1);
    }
  });
});

describe('importing from another app', () => {
  it('previews the files without changing the library', async () => {
    const files = [SAMPLE_FILES.snippetsLabLegacy, SAMPLE_FILES.snippetsLab];
    const documents = await pickDocuments(services, ...files.map(({ name, text }) => ({ name, content: text })));

    expect(await planImport(services, 'snippetslab', documents)).toMatchObject({
      snippetCount: 2,
      languageCounts: [
        { language: 'css', snippetCount: 1 },
        { language: 'bash', snippetCount: 1 },
      ],
      collections: [
        { name: 'Styles', snippetCount: 1 },
        { name: 'Work / Shell', snippetCount: 1 },
      ],
      expectedReport: { addedCount: 2, skippedCount: 0 },
    });
    expect(await listCodes()).toEqual([]);
  });

  it.each(Object.entries(SAMPLE_FILES))('adds nothing on a second import of the %s sample', async (_key, file) => {
    const importSample = () => importDocuments(services, file.source, { name: file.name, content: file.text });
    expect(await importSample()).toMatchObject({ addedCount: 1, failedCount: 0 });
    expect(await importSample()).toMatchObject({ addedCount: 0, updatedCount: 0, skippedCount: 1 });
  });

  it('never replaces a stored snippet', async () => {
    const { name, text } = SAMPLE_FILES.massCodeDatabase;
    await importDocuments(services, 'masscode', { name, content: text });
    const report = await importDocuments(services, 'masscode', { name, content: text.replace('2000', '9000') });
    expect(report).toMatchObject({ updatedCount: 0, skippedCount: 1 });
  });

  it('adds two different snippets that have the same title', async () => {
    await importDocuments(services, 'files', { name: 'main.c', content: 'a' }, { name: 'main.c', content: 'b' });
    expect(await listCodes()).toEqual(['a', 'b']);
  });

  it('counts a blank snippet as skipped', async () => {
    const report = await importDocuments(services, 'raycast', { name: 'a.json', content: '[{"name":"A","text":""}]' });
    expect(report).toMatchObject({ addedCount: 0, skippedCount: 1, failedCount: 0 });
  });

  it('fails a binary or oversized source file alone', async () => {
    const report = await importDocuments(
      services,
      'files',
      { name: 'logo.png', content: Uint8Array.of(0x89, 0x50, 0x4e, 0x47) },
      { name: 'dump.sql', content: 'x', byteCount: 5_000_000 },
      { name: 'long.txt', content: 'x'.repeat(200_001) },
      { name: 'main.py', content: 'pass' },
    );
    expect(report).toMatchObject({ addedCount: 1, failedCount: 3 });
    expect(formatNotices(report)).toMatchObject([
      { title: 'logo.png', reason: 'The file is binary, or text that isn’t saved as UTF-8.' },
      { title: 'dump.sql', reason: 'The file is 5 MB. The limit is 0.8 MB.' },
      { title: 'long.txt', reason: 'The code has 200,001 characters. The limit is 200,000.' },
    ]);
  });

  it('fails a lone binary source file as an item', async () => {
    const report = await importDocuments(services, 'files', { name: 'logo.png', content: Uint8Array.of(0x89, 0x50) });
    expect(report).toMatchObject({ addedCount: 0, failedCount: 1 });
  });

  it('skips an empty source file', async () => {
    const report = await importDocuments(services, 'files', { name: '__init__.py', content: '' });
    expect(formatNotices(report)).toEqual([{ status: 'skipped', title: '__init__.py', reason: 'The file is empty.' }]);
  });

  it('fails a file of another format alone', async () => {
    const report = await importDocuments(
      services,
      'pet',
      { name: 'config.toml', content: '[General]\neditor = "vim"' },
      { name: 'snippet.toml', content: SAMPLE_FILES.pet.text },
    );
    expect(report.addedCount).toBe(1);
    expect(formatNotices(report)).toEqual([
      { status: 'failed', title: 'config.toml', reason: 'The file isn’t a pet snippet.toml.' },
    ]);
  });
});
