import fc from 'fast-check';
import { validateName, validateTags } from '../../src/domain/validation';
import { repairName, repairTags, repairTitleAndDescription } from '../../src/formats/repairMetadata';

describe('repairTags', () => {
  it.each([
    ['File System', 'file-system'],
    ['C++', 'c++'],
    ['ci / cd', 'ci-cd'],
    ['read - write', 'read-write'],
    ['🔥 hot', 'hot'],
    ['a'.repeat(40), 'a'.repeat(32)],
  ])('renames %j to %s', (tag, newTag) => {
    const onRepair = jest.fn();
    expect(repairTags([tag], onRepair)).toEqual([newTag]);
    expect(onRepair).toHaveBeenCalledWith({ code: 'tagRenamed', params: { tag, newTag } });
  });

  it('reports nothing for valid tags of any script', () => {
    const onRepair = jest.fn();
    expect(repairTags(['c#', '配置', 'हिंदी', '--force'], onRepair)).toEqual(['c#', '配置', 'हिंदी', '--force']);
    expect(onRepair).not.toHaveBeenCalled();
  });

  it('drops a tag that has no allowed character', () => {
    const onRepair = jest.fn();
    expect(repairTags(['=>'], onRepair)).toEqual([]);
    expect(onRepair).toHaveBeenCalledWith({ code: 'tagDropped', params: { tag: '=>' } });
  });

  it('keeps the first 20 tags', () => {
    const onRepair = jest.fn();
    const tags = Array.from({ length: 23 }, (_, index) => `t${index}`);
    expect(repairTags(tags, onRepair).at(-1)).toBe('t19');
    expect(onRepair).toHaveBeenCalledWith({ code: 'excessTagsDropped', params: { count: 3, limit: 20 } });
  });

  it('gives valid tags for any text', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' })), tags => {
        expect(validateTags(repairTags(tags, jest.fn()))).toBeNull();
      }),
      { seed: 1 },
    );
  });
});

describe('repairTitleAndDescription', () => {
  it('keeps an overlong title in the description', () => {
    expect(repairTitleAndDescription('t'.repeat(121), 'Note', jest.fn())).toEqual({
      title: `${'t'.repeat(119)}…`,
      description: `${'t'.repeat(121)}\n\nNote`,
    });
  });

  it('counts the title in code points', () => {
    expect(repairTitleAndDescription('😀'.repeat(120), '', jest.fn()).title).toBe('😀'.repeat(120));
  });

  it('shortens an overlong description', () => {
    expect(repairTitleAndDescription('T', 'd'.repeat(2_001), jest.fn()).description).toBe(`${'d'.repeat(1_999)}…`);
  });

  it('replaces NUL characters', () => {
    expect(repairTitleAndDescription('a\0', '\0b', jest.fn())).toEqual({ title: 'a\uFFFD', description: '\uFFFDb' });
  });
});

describe('repairName', () => {
  const createLongName = (middle: string) => `${'a'.repeat(40)} / ${middle} / ${'z'.repeat(40)}`;

  it('shortens an overlong name to a valid one', () => {
    expect(validateName(repairName(createLongName('Work'), jest.fn()))).toBeNull();
  });

  it('keeps names distinct that differ only in the part that it removes', () => {
    expect(repairName(createLongName('Work'), jest.fn())).not.toBe(repairName(createLongName('Home'), jest.fn()));
  });
});
