import { countFittingTags } from '../../../src/features/snippets/components/card/countFittingTags';
import { buildListEntries } from '../../../src/features/snippets/components/list/buildListEntries';

describe('buildListEntries', () => {
  it('starts each section with a heading that holds its count', () => {
    expect(buildListEntries({ totalCount: 9, pinnedCount: 1 }, 2)).toEqual([
      { type: 'heading', snippetIndex: 0, isPinned: true, snippetCount: 1 },
      { type: 'snippet', snippetIndex: 0 },
      { type: 'heading', snippetIndex: 1, isPinned: false, snippetCount: 8 },
      { type: 'snippet', snippetIndex: 1 },
    ]);
  });

  it.each([0, 1])('omits the heading of the empty section when pinnedCount is %i of 1', pinnedCount => {
    const entries = buildListEntries({ totalCount: 1, pinnedCount }, 40);

    expect(entries.map(entry => entry.type)).toEqual(['heading', 'snippet']);
  });
});

describe('countFittingTags', () => {
  it.each([
    { tags: [], width: 160, fontScale: 1, expected: 0 },
    { tags: ['a', 'b', 'c', 'd'], width: 600, fontScale: 1, expected: 3 },
    { tags: ['postgres', 'report'], width: 130, fontScale: 1, expected: 2 },
    { tags: ['postgres', 'report'], width: 130, fontScale: 1.35, expected: 1 },
    { tags: ['数据库连接池', '配置管理'], width: 130, fontScale: 1, expected: 1 },
    { tags: ['x'.repeat(32), 'b'], width: 100, fontScale: 1, expected: 1 },
  ])('fits $expected of $tags in $width dp at font scale $fontScale', ({ tags, width, fontScale, expected }) => {
    expect(countFittingTags(tags, width, fontScale)).toBe(expected);
  });
});
