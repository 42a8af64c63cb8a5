import { countFittingTags } from '../../../src/features/snippets/components/card/countFittingTags';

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
