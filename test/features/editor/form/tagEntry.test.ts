import { enterTagText, suggestTags } from '../../../../src/features/editor/form/tagEntry';

it.each([
  ['re', ['sql'], 're'],
  ['Regex,', ['sql', 'regex'], ''],
  ['a, b,c', ['sql', 'a', 'b'], 'c'],
  ['配置，', ['sql', '配置'], ''],
  ['SQL,, ', ['sql'], ''],
  ['e/mail,', ['sql'], 'e/mail'],
  ['e/mail,web,x', ['sql', 'web'], 'e/mail,x'],
])('splits the tag text %j into chips and pending text', (text, tags, pendingTag) => {
  expect(enterTagText(['sql'], text)).toEqual({ tags, pendingTag });
});

it('suggests unselected tags by prefix, then by use', () => {
  const snippetCountsByName = { postgres: 9, react: 2, redis: 1, regex: 5, sql: 7 };
  const tags = Object.entries(snippetCountsByName).map(([name, snippetCount]) => ({ id: name, name, snippetCount }));

  expect(suggestTags(tags, { tags: ['redis'], pendingTag: 'Re' })).toEqual(['regex', 'react', 'postgres']);
});
