import { buildDisplayLine, findOffsetAtColumn } from '../../../../src/shared/ui/code/displayLine';

function getDisplayText(text: string, maxColumnCount = 80) {
  return buildDisplayLine([{ text, type: 'plain' }], maxColumnCount)
    .spans.map(span => span.text)
    .join('');
}

it.each([
  ['\tmake', '    make'],
  ['ab\tc', 'ab  c'],
  ['abcd\te', 'abcd    e'],
])('expands the tab of %j to the next tab stop', (text, expected) => {
  expect(getDisplayText(text)).toBe(expected);
});

it.each(['\r', '\f', '\u2028'])('replaces %j, at which native text would break the line', character => {
  expect(getDisplayText(`a${character}b`)).toBe('a b');
});

it('does not cut inside a surrogate pair', () => {
  expect(getDisplayText('ab😀', 3)).toBe('ab');
});

it('shows no token after the cut', () => {
  const line = buildDisplayLine(
    [
      { text: 'ab😀', type: 'string' },
      { text: ';', type: 'punctuation' },
    ],
    3,
  );

  expect(line).toEqual({ spans: [{ text: 'ab', type: 'string' }], columnCount: 2, omittedCount: 2 });
});

it('marks a range across token boundaries', () => {
  const { spans } = buildDisplayLine(
    [
      { text: 'join', type: 'function' },
      { text: '()', type: 'punctuation' },
    ],
    80,
    [{ start: 2, end: 5 }],
  );

  expect(spans).toEqual([
    { text: 'jo', type: 'function' },
    { text: 'in', type: 'marked' },
    { text: '(', type: 'marked' },
    { text: ')', type: 'punctuation' },
  ]);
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
