import { database, repository } from '../repositoryFixture';
import { createSnippet, mergeSnippets, searchSnippets, searchTitles } from '../repositoryHelpers';

it.each([
  ['Проверка Größe', 'проверка größe'],
  ['数据库连接池', '连接'],
  ['数据库连接池', '池'],
  ['İzmir cache', 'izmir'],
  ['Cafe\u0301', 'CAFÉ'],
  ['git push --force "main"', '—force “main”'],
])('finds the title %j with the query %j', async (title, query) => {
  await createSnippet(repository, { title });
  await createSnippet(repository);
  expect(await searchTitles(repository, query)).toEqual([title]);
});

it.each([
  ['%', '50%'],
  ['row_id', 'row_id'],
  ['\\', 'D:\\logs'],
  ['c++', 'c++'],
  ['(', 'f(x)'],
  ['[', 'a[0]'],
  ['.*', '^.*$'],
  ["'", "'a'"],
  ['"', '"a"'],
  ['kafka', 'kafka'],
])('matches the query %s literally', async (query, expected) => {
  const codes = [
    '50%',
    'row_id',
    'rowXid',
    'D:\\logs',
    'c++',
    'f(x)',
    'a[0]',
    '^.*$',
    "'a'",
    '"a"',
    'kafka',
    'kanban',
    'alpaca',
  ];
  await mergeSnippets(
    repository,
    codes.map(code => ({ id: code, code })),
  );

  const { results } = await searchSnippets(repository, query);

  expect(results.map(result => result.snippet.id)).toEqual([expected]);
});

it('matches nothing for a term with a NUL character', async () => {
  await createSnippet(repository);
  expect(await searchTitles(repository, 'print\0')).toEqual([]);
});

it('requires every term, in any field', async () => {
  await createSnippet(repository, { title: 'Both', description: 'An inner join', language: 'sql' });
  await createSnippet(repository, { title: 'Language only', language: 'sql' });
  await createSnippet(repository, { title: 'Join only' });

  expect(await searchTitles(repository, 'join sql')).toEqual(['Both']);
});

it.each(['csharp', 'C#'])('finds a language by %s', async query => {
  await createSnippet(repository, { language: 'csharp' });
  expect(await searchTitles(repository, query)).toEqual(['Greeting']);
});

it('ranks by the sum of the field weights', async () => {
  await createSnippet(repository, { title: 'Tag and description', tags: ['rust'], description: 'rust' });
  await createSnippet(repository, { title: 'Rust title' });
  await createSnippet(repository, { title: 'Tag', tags: ['rust'] });
  await createSnippet(repository, { title: 'Language', language: 'rust' });
  await createSnippet(repository, { title: 'Description', description: 'rust' });
  await createSnippet(repository, { title: 'Code', code: 'rust' });

  expect(await searchTitles(repository, 'rust')).toEqual([
    'Tag and description',
    'Rust title',
    'Tag',
    'Language',
    'Description',
    'Code',
  ]);
});

it('breaks a tie by pinned, then by updatedAt', async () => {
  await mergeSnippets(repository, [
    { id: 'a', title: 'Hello', updatedAt: 0 },
    { id: 'b', title: 'Pinned', updatedAt: 1, pinnedAt: 1 },
    { id: 'c', title: 'Newer', updatedAt: 3 },
    { id: 'd', title: 'Older', updatedAt: 2 },
  ]);
  expect(await searchTitles(repository, 'hello')).toEqual(['Hello', 'Pinned', 'Newer', 'Older']);
});

it.each([
  [1, [{ snippet: { id: 'b' } }]],
  [3, []],
])('counts every match on the page at offset %i', async (offset, results) => {
  await mergeSnippets(repository, [{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
  expect(await searchSnippets(repository, 'hello', { offset, limit: 1 })).toMatchObject({ results, totalCount: 3 });
});

it('describes the matched fields with their excerpts', async () => {
  await createSnippet(repository, {
    code: `${'pass\n'.repeat(299)}    find(Needle)\n`,
    description: 'A needle',
    tags: ['needles'],
  });

  const { results } = await searchSnippets(repository, 'needle');

  expect(results).toMatchObject([
    {
      matchedFields: ['tag', 'description', 'code'],
      codeExcerpt: { lineNumber: 300, text: 'find(Needle)' },
      descriptionExcerpt: 'A needle',
    },
  ]);
});

it.each(['plain text', '纯文本'])('finds plain text by its display name "%s"', async query => {
  await createSnippet(repository, { language: 'plaintext' });
  expect((await searchSnippets(repository, query)).totalCount).toBe(1);
});

it('takes the code excerpt from a term that no other field holds', async () => {
  await createSnippet(repository, { code: 'import sqlalchemy\nquery.join(orders)', tags: ['sqlalchemy'] });
  const { results } = await searchSnippets(repository, 'join sql');
  expect(results[0].codeExcerpt).toEqual({ lineNumber: 2, text: 'query.join(orders)' });
});

it('gives no excerpt for a field without a term', async () => {
  await createSnippet(repository, { description: 'Note' });
  const { results } = await searchSnippets(repository, 'greeting');
  expect(results).toMatchObject([{ matchedFields: ['title'], codeExcerpt: null, descriptionExcerpt: null }]);
});

it('requires and scores each of 2,000 terms', async () => {
  const terms = Array.from({ length: 1_999 }, (_item, index) => `<${index}>`).join(' ');
  await createSnippet(repository, { title: 'Z', code: terms });
  await createSnippet(repository, { title: 'In code', code: `${terms} z` });
  await createSnippet(repository, { title: 'One term missing', code: terms });

  expect(await searchTitles(repository, `${terms} z`)).toEqual(['Z', 'In code']);
});

describe('filters with an empty query', () => {
  beforeEach(() =>
    mergeSnippets(repository, [
      { id: '3', title: 'A', language: 'go', tags: ['http', 'json'], isFavorite: true },
      { id: '2', title: 'B', language: 'sql', tags: ['json'], category: 'Database' },
      { id: '1', title: 'C', language: 'bash', tags: ['https'] },
    ]),
  );

  it.each([
    [{}, ['A', 'B', 'C']],
    [{ languages: ['go', 'bash'] }, ['A', 'C']],
    [{ tags: ['http', 'json'] }, ['A', 'B']],
    [{ favoritesOnly: true }, ['A']],
    [{ languages: ['sql', 'bash'], tags: ['json'] }, ['B']],
  ])('%j gives %j', async (filters, expected) => {
    expect(await searchTitles(repository, '', { filters })).toEqual(expected);
  });

  it('filters by category', async () => {
    const [category] = await repository.categories.listCategories();
    expect(await searchTitles(repository, '', { filters: { categoryIds: [category.id] } })).toEqual(['B']);
  });
});

it('sends no statement for searches that are aborted while they wait', async () => {
  await createSnippet(repository);
  const controller = new AbortController();
  const initialStatementCount = database.statements.length;

  const outcomesPromise = Promise.allSettled([
    searchTitles(repository, 'g', { signal: controller.signal }),
    searchTitles(repository, 'gr', { signal: controller.signal }),
    searchTitles(repository, 'gre'),
  ]);
  controller.abort();

  expect(await outcomesPromise).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
    { value: ['Greeting'] },
  ]);
  expect(database.statements.slice(initialStatementCount).filter(sql => sql === 'BEGIN')).toHaveLength(1);
});
