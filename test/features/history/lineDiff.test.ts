import { compareLines, compareLinesCoarsely, type LineDiff } from '../../../src/features/history/lineDiff';

const LIMITS = { maxEditLength: 4, timeout: Infinity };
const SIGNS = { unchanged: '=', removed: '-', added: '+' };

function formatDiff(diff: LineDiff | null) {
  return diff?.blocks.map(({ status, lineCount }) => SIGNS[status].repeat(lineCount)).join('');
}

it.each([
  ['a\nb\n', 'a\nb\n', '=='],
  ['a\nb\nc', 'a\nx\nc', '=-+='],
  ['a', 'a\nb', '=+'],
  ['a', 'a\n', '=+'],
  ['a\n', 'a', '=-'],
  ['a\r\nb', 'a\nb', '-+='],
])('compares %j with %j', (oldCode, newCode, expected) => {
  expect(formatDiff(compareLines(oldCode, newCode, LIMITS))).toBe(expected);
});

it('returns null beyond maxEditLength', () => {
  expect(compareLines('a\nb\nc', 'x\ny\nz', LIMITS)).toBeNull();
});

it.each([
  ['a\nb\nc\nd\ne', 'a\nx\nc\ny\ne', '=---+++='],
  ['a\na', 'a\na\na', '==+'],
  ['a\na\na', 'a', '=--'],
])('compares %j with %j coarsely', (oldCode, newCode, expected) => {
  expect(formatDiff(compareLinesCoarsely(oldCode, newCode))).toBe(expected);
});
