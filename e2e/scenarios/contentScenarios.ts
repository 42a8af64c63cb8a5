import { expect } from '@playwright/test';
import { importLibrary } from '../support/files';
import { getButton, getCard, openEmptyLibrary, openTab } from '../support/preview';
import { dragFontSize } from '../support/settings';
import type { Scenario, ScenarioContext } from './scenario';

const LONG_TITLE =
  'Retry a failed request with exponential backoff, jitter and a circuit breaker that opens after errors';
const LONG_NAME = 'Networking, resilience and other distributed systems topics';
const CJK_TITLE = '数据库连接池 🚀 配置';
const SNIPPETS = [
  {
    id: 'long',
    title: LONG_TITLE,
    description: 'Waits twice as long after each failure, and gives up after the last attempt. '.repeat(3),
    language: 'typescript',
    code: 'export async function retry<T>(pool: Pool, attemptCount = 5): Promise<T> {\n\treturn pool.run();\n}',
    category: LONG_NAME,
    tags: ['exponential-backoff-with-jitter', ...Array.from({ length: 19 }, (_, index) => `tag${index + 2}`)],
    copyCount: 12_345,
    updatedAt: '2026-06-04T10:00:00Z',
  },
  {
    id: 'cjk',
    title: CJK_TITLE,
    description: '最多保持 20 个连接 ✅',
    language: 'python',
    code: '# 创建连接池 🏊\npool = create_pool("数据库", size=20)',
    tags: ['配置', '数据库', 'हिंदी'],
    updatedAt: '2026-06-03T10:00:00Z',
  },
];

function createContentScenario(fontSize: number, accentColor: '#f2cc60' | '#f78fc4'): Scenario {
  return async ({ page, messages, captureState }) => {
    const { common, editor, search, snippet } = messages;
    await openEmptyLibrary(page);
    await openTab(page, common.tabs.Settings);
    await dragFontSize(page, fontSize);
    await page.getByRole('radio', { name: common.colorNames[accentColor] }).click();
    await captureState('settings');

    const collections = [LONG_NAME, '后端 🛠️'].map(name => ({ name, snippetIds: ['long', 'cjk'] }));
    await importLibrary(page, messages, { snippets: SNIPPETS, collections });
    await captureState('grid');
    await page.getByRole('radio', { name: common.viewModes.list }).click();
    await captureState('list');

    await openTab(page, common.tabs.Collections);
    await expect(getCard(page, LONG_NAME)).toBeVisible();
    await captureState('collections');

    await openTab(page, common.tabs.Search);
    await page.getByRole('searchbox').fill('pool');
    await expect(page.getByText(search.resultCount(2))).toBeVisible();
    await captureState('search');

    await getCard(page, LONG_TITLE).click();
    await page.getByRole('heading', { name: LONG_TITLE }).scrollIntoViewIfNeeded();
    await captureState('detail');

    await getButton(page, snippet.edit).click();
    await expect(getButton(page, editor.removeTag('tag20'))).toBeVisible();
    await captureState('editor');
  };
}

async function openNewSnippet({ page, messages }: ScenarioContext, title: string, language: string, code: string) {
  await openEmptyLibrary(page);
  await importLibrary(page, messages, { snippets: [{ title, language, code }] });
  await getCard(page, title).click();
  await expect(getButton(page, messages.snippet.edit)).toBeVisible();
}

export const contentScenarios: Record<string, Scenario> = {
  longTextAtSize10: createContentScenario(10, '#f2cc60'),
  longTextAtSize24: createContentScenario(24, '#f78fc4'),

  async largeCode(context) {
    await openNewSnippet(context, 'Minified', 'json', `[${'1,'.repeat(99_998)}10]`);
    await context.page.getByRole('switch').click();
    await context.captureState('one-line');

    await openNewSnippet(context, 'Seed data', 'sql', 'INSERT INTO item VALUES (1);\n'.repeat(5_001));
    await context.captureState('many-lines');

    await openEmptyLibrary(context.page);
    await expect(getCard(context.page, 'Minified')).toBeVisible();
    await context.captureState('cards');
  },

  async placeholders(context) {
    const { page, messages, captureState } = context;
    await openNewSnippet(context, 'SSH tunnel', 'bash', 'ssh -L {{port=5432}}:localhost:{{port}} {{host}}');
    await captureState('detail');

    await getButton(page, messages.snippet.fillIn).click();
    await page.getByRole('textbox', { name: 'host' }).fill('staging');
    await expect(page.getByText('staging')).toBeVisible();
    await captureState('sheet');
  },
};
