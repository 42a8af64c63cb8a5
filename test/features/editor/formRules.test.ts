import { getRevealOffset } from '../../../src/features/editor/form/getRevealOffset';
import { enterTagText, suggestTags } from '../../../src/features/editor/form/tagEntry';
import { countWrappedRows } from '../../../src/features/editor/text/countWrappedRows';
import { findOffsetAtColumn } from '../../../src/shared/ui/code/displayLine';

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

it.each([
  ['visible', 150, 50, 100],
  ['above the viewport', 20, 50, 20],
  ['under the keyboard', 380, 50, 130],
  ['taller than the viewport', 50, 400, 150],
])('reveals a field that is %s', (_name, top, height, expected) => {
  expect(getRevealOffset({ top, height }, { top: 100, height: 300 })).toBe(expected);
});

it.each([
  ['', 1],
  ['abcd\n', 2],
  ['abcde\nf', 3],
  ['a'.repeat(100), 5],
])('counts the rows of %j at 4 columns, up to 5', (text, expected) => {
  expect(countWrappedRows(text, 4, 5)).toBe(expected);
});

it.each([
  ['abc', -1, 0],
  ['abc', 1.4, 1],
  ['abc', 1.6, 2],
  ['\tabc', 5, 2],
  ['😀配a', 4, 3],
  ['abc\r', 40, 3],
])('maps a tap on %j at column %d to an offset', (text, column, expected) => {
  expect(findOffsetAtColumn([{ text, type: 'plain' }], column)).toBe(expected);
});
