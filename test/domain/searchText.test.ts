import fc from 'fast-check';
import { findMatchRanges, foldText, parseSearchTerms } from '../../src/domain/searchText';

function listMatchedTexts(text, query) {
  return findMatchRanges(text, parseSearchTerms(query)).map(({ start, end }) => text.slice(start, end));
}

describe('foldText', () => {
  it.each([
    ['SELECT', 'select'],
    ['Проверка Größe', 'проверка größe'],
    ['E\u0301', 'é'],
    ['J\u030C', 'ǰ'],
    ['ΟΔΟΣ οδος', 'οδοσ οδοσ'],
    ['İzmir I\u0307zmir', 'izmir izmir'],
    ['“a” ‘b’', `"a" 'b'`],
    ['—force', '--force'],
    ['数据库', '数据库'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

describe('parseSearchTerms', () => {
  it.each([
    ['', []],
    [' \t\n', []],
    [' Join  SQL join', ['join', 'sql']],
    ['连接\u3000池', ['连接', '池']],
  ])('parses %j as %j', (query, expected) => {
    expect(parseSearchTerms(query)).toEqual(expected);
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['Проверка Größe', 'проверка größe', ['Проверка', 'Größe']],
    ['数据库连接池', '连接', ['连接']],
    ['数据库连接池', '池', ['池']],
    ['İzmir cache', 'cache', ['cache']],
    ['İzmir cache', 'iz', ['İz']],
    ['cafe\u0301 re\u0301sume\u0301 menu', 'café menu', ['cafe\u0301', 'menu']],
    ['push —force — now', '--force now', ['—force', 'now']],
    ['a—b', '-b', ['—b']],
    ['\u1112\u1161\u11AB\u1100\u1173\u11AF text', '글 text', ['\u1100\u1173\u11AF', 'text']],
    ['\u0958 text', 'text', ['text']],
    ['🚀 deploy 🚀', 'deploy', ['deploy']],
    ['text', 'other', []],
  ])('in %j marks %j as %j', (text, query, expected) => {
    expect(listMatchedTexts(text, query)).toEqual(expected);
  });

  it.each(['%', 'row_id', '\\', 'c++', '(', '[', '.*', "'", '"'])('marks %s literally', query => {
    expect(listMatchedTexts(`rowXid a${query}b`, query)).toEqual([query]);
  });

  it('sorts the ranges and merges those that overlap or touch', () => {
    expect(findMatchRanges('abcde ab', ['de', 'bc', 'ab'])).toEqual([
      { start: 0, end: 5 },
      { start: 6, end: 8 },
    ]);
  });

  it('locates a term after any Unicode text', () => {
    const character = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...'İIiΣe— 하\u0307\u0301\u0323\u0344\u1112\u1161\u11AB\u0958\u2000\u{2F800}'),
    );
    const prefixText = fc.string({ unit: character }).filter(prefix => !prefix.includes('needle'));
    const property = fc.property(prefixText, prefix => {
      expect(listMatchedTexts(`${prefix} needle`, 'needle')).toEqual(['needle']);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
