import { expect, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { buildFileSnippets, buildLibraryFile, getRow, pickFiles, receiveFile } from '../support/files';
import { getButton, openEmptyLibrary, openSampleLibrary, openTab, setDatabaseMode } from '../support/preview';
import type { Scenario } from './scenario';

const VALID_SNIPPETS = buildFileSnippets('Snippet', 18);
const INVALID_SNIPPETS = [{ title: 'Nginx reverse proxy', code: '' }, { code: 'echo untitled' }];

const MASSCODE_FILE = {
  name: 'db.json',
  text: JSON.stringify({
    folders: [
      { id: 'work', name: 'Work', parentId: null },
      { id: 'sql', name: 'SQL', parentId: 'work' },
    ],
    tags: [{ id: 'files', name: 'File System' }],
    snippets: [
      { name: 'Table sizes', folderId: 'sql', content: [{ language: 'sql', value: 'SELECT 1;' }] },
      { name: 'Slow queries', folderId: 'sql', content: [{ language: 'sql', value: 'SELECT 2;' }] },
      { name: 'Disk usage', folderId: 'work', tagsIds: ['files'], content: [{ language: 'sh', value: 'du -sh *' }] },
      { name: 'Old deploy script', isDeleted: true, content: [{ language: 'sh', value: 'make deploy' }] },
    ],
  }),
};

function waitForDialog(page: Page, name: string) {
  return expect(page.getByRole('dialog', { name })).toBeVisible();
}

export const backupScenarios: Record<string, Scenario> = {
  async importJson({ page, messages, captureState }) {
    const { backup, common, importProblems, settings } = messages;
    const importRow = getRow(page, settings.importJson);
    await openEmptyLibrary(page);
    await openTab(page, common.tabs.Settings);

    await pickFiles(importRow, { name: 'package.json', text: '{ "name": "example" }' });
    await waitForDialog(page, importProblems.refusalTitles.invalidFile);
    await captureState('refused');
    await page.keyboard.press('Escape');

    const snippetsByState = {
      'result-without-notices': VALID_SNIPPETS.slice(0, 5),
      result: [...VALID_SNIPPETS, ...INVALID_SNIPPETS],
      'long-result': buildFileSnippets('Tagged', 120).map(snippet => ({ ...snippet, tags: ['File System'] })),
    };
    for (const [stateName, snippets] of Object.entries(snippetsByState)) {
      await pickFiles(importRow, buildLibraryFile({ snippets }));
      await waitForDialog(page, backup.report.importTitle);
      await captureState(stateName);
      await getButton(page, common.done).click();
    }
  },

  async importSources({ page, messages, captureState }) {
    const { backup, common, importSources, library } = messages;
    const sourceRow = getRow(page, importSources.sources.masscode.name);
    await openEmptyLibrary(page);
    await getButton(page, library.importFromApp).click();
    await expect(sourceRow).toBeVisible();
    await captureState('list');

    await pickFiles(sourceRow, MASSCODE_FILE);
    await waitForDialog(page, backup.preview.title(3));
    await captureState('preview');

    await getButton(page, backup.preview.confirm).click();
    await getButton(page, common.done).click();
    await pickFiles(sourceRow, MASSCODE_FILE, { name: 'notes.txt', text: 'Not a snippet file' });
    await waitForDialog(page, backup.preview.nothingNewTitle);
    await captureState('nothing-new');
  },

  async restore({ page, messages, captureState }) {
    const { backup, common, settings } = messages;
    const restoreRow = getRow(page, settings.restore);
    const backupMembers = { kind: 'backup', exportedAt: '2026-12-12T09:14:00Z', snippets: VALID_SNIPPETS };
    await openSampleLibrary(page);
    await openTab(page, common.tabs.Settings);

    await pickFiles(restoreRow, buildLibraryFile({ snippets: VALID_SNIPPETS }));
    await waitForDialog(page, backup.restore.notBackupTitle);
    await captureState('export-file');
    await page.keyboard.press('Escape');

    const mixedSnippets = [...VALID_SNIPPETS, ...INVALID_SNIPPETS];
    await pickFiles(restoreRow, buildLibraryFile({ ...backupMembers, snippets: mixedSnippets }));
    await waitForDialog(page, backup.restore.refusedTitle);
    await captureState('invalid-items');
    await page.keyboard.press('Escape');

    await pickFiles(restoreRow, buildLibraryFile(backupMembers));
    await waitForDialog(page, backup.restore.warningTitle);
    await captureState('warning');

    await receiveFile(getButton(page, backup.restore.backUpFirst));
    await expect(page.getByRole('status')).toBeVisible();
    await captureState('warning-after-backup');

    await setDatabaseMode(page, 'slow');
    await getButton(page, backup.restore.confirm).click();
    await waitForDialog(page, backup.progress.restoring);
    await captureState('progress');
  },

  async backupReminder({ page, messages, captureState }) {
    await openSampleLibrary(page);
    await page.clock.setSystemTime(addDays(Date.now(), 31));
    await page.reload();
    await expect(page.getByText(messages.backup.reminder.title)).toBeVisible();
    await captureState('due');
  },
};
