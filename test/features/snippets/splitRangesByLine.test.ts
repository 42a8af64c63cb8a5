import { splitRangesByLine } from '../../../src/features/snippets/components/detail/splitRangesByLine';

it('makes each range relative to its line', () => {
  expect(splitRangesByLine('ab\ncd', [{ start: 4, end: 5 }])).toEqual([[], [{ start: 1, end: 2 }]]);
});

it('splits a range that spans a line break', () => {
  expect(splitRangesByLine('ab\ncd', [{ start: 1, end: 4 }])).toEqual([[{ start: 1, end: 2 }], [{ start: 0, end: 1 }]]);
});

it('drops an empty range', () => {
  expect(splitRangesByLine('ab\ncd', [{ start: 2, end: 2 }])).toEqual([[], []]);
});
