import { countWrappedRows } from '../../../../src/features/editor/text/countWrappedRows';

it.each([
  ['', 1],
  ['abcd\n', 2],
  ['abcde\nf', 3],
  ['a'.repeat(100), 5],
])('counts the rows of %j at 4 columns, up to 5', (text, expected) => {
  expect(countWrappedRows(text, 4, 5)).toBe(expected);
});
