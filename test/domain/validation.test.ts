import { validateName, validateSnippet } from '../../src/domain/validation';
import { buildSnippetInput } from '../fakes/buildSnippetInput';

const TWENTY_TAGS = Array.from({ length: 20 }, (_item, index) => `tag${index}`);

describe('validateSnippet', () => {
  it.each([
    ['a title of 120 astral code points within spaces', { title: ` ${'🚀'.repeat(120)} ` }],
    ['code of 200,000 astral code points', { code: '🚀'.repeat(200_000) }],
    ['a description of 2,000 characters', { description: 'a'.repeat(2_000) }],
    ['a tag of 32 characters', { tags: ['a'.repeat(32)] }],
    ['tags of any script and the allowed symbols', { tags: ['配置', 'हिंदी', 'c++', 'c#', '.net', 'a-b_1'] }],
    ['20 tags and a duplicate in another case', { tags: [...TWENTY_TAGS, 'TAG0'] }],
  ])('accepts %s', (_description, fields) => {
    expect(validateSnippet(buildSnippetInput(fields))).toBeNull();
  });

  it.each([
    ['titleEmpty', { title: '  ' }, {}],
    ['titleTooLong', { title: 'a'.repeat(121) }, { count: 121, limit: 120 }],
    ['codeEmpty', { code: '' }, {}],
    ['codeWhitespaceOnly', { code: ' \n\t' }, {}],
    ['codeTooLong', { code: 'a'.repeat(200_001) }, { count: 200_001, limit: 200_000 }],
    ['descriptionTooLong', { description: 'a'.repeat(2_001) }, { count: 2_001, limit: 2_000 }],
    ['tagInvalid', { tags: ['file system'] }, {}],
    ['tagTooLong', { tags: ['a'.repeat(33)] }, { count: 33, limit: 32 }],
    ['tooManyTags', { tags: [...TWENTY_TAGS, 'extra'] }, { count: 21, limit: 20 }],
  ])('reports %s', (code, fields, params) => {
    expect(validateSnippet(buildSnippetInput(fields))).toEqual({ code, params });
  });

  it.each(['title', 'code', 'description'])('reports a NUL character in the %s', field => {
    expect(validateSnippet(buildSnippetInput({ [field]: 'a\0b' }))).toEqual({ code: 'nulCharacter', params: {} });
  });
});

describe('validateName', () => {
  it.each([
    [60, null],
    [61, { code: 'nameTooLong', params: { count: 61, limit: 60 } }],
    [0, { code: 'nameEmpty', params: {} }],
  ])('for %i characters gives %j', (length, expected) => {
    expect(validateName('a'.repeat(length))).toEqual(expected);
  });
});
