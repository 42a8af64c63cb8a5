import { readSettings } from '../../../src/formats/exportFile/readSettings';
import { buildExportFile, getRefusal, readJson } from '../formatHelpers';

function readSnippet(fields) {
  const file = buildExportFile({ snippets: [{ title: 'List', code: 'ls', ...fields }] });
  const { snippets, problems } = readJson('snipwell', file);
  return { snippet: snippets[0], problems };
}

describe('refusals', () => {
  it.each(['{"name":"app"}', '[]', 'null', '42', '{"format":"other","snippets":[]}'])(
    'refuses %s by its shape',
    text => {
      expect(getRefusal('snipwell', text)).toEqual({ code: 'unexpectedShape', params: { source: 'snipwell' } });
    },
  );

  it.each([2, '2'])('refuses schemaVersion %j as newer, whatever the shape', schemaVersion => {
    const text = JSON.stringify({ format: 'snippet-library', schemaVersion });
    expect(getRefusal('snipwell', text).code).toBe('newerVersion');
  });

  it.each(['snippets', 'collections', 'schemaVersion'])('names %s when it has the wrong type', field => {
    const text = JSON.stringify(buildExportFile({ [field]: {} }));
    expect(getRefusal('snipwell', text)).toEqual({ code: 'invalidSection', params: { field } });
  });

  it('refuses every proper prefix of a file as truncated', () => {
    const snippet = { title: 'A "b"', code: '\u0001\n', isFavorite: true, copyCount: -1.5, tags: [] };
    const text = JSON.stringify(buildExportFile({ snippets: [snippet] }), null, 2);
    const codes = Array.from(text.slice(1), (_, index) => getRefusal('snipwell', text.slice(0, index + 1)).code);
    expect(new Set(codes)).toEqual(new Set(['truncated']));
  });

  it.each([
    ['a missing comma', '{\n"a": 1\n"b": 2\n}', 3],
    ['a trailing comma', '{\r\n"a": 1,\r\n}', 3],
    ['a comment', '{\n// note\n"a": 1}', 2],
    ['plain text', 'hello', 1],
  ])('gives the line of %s', (_description, text, lineNumber) => {
    expect(getRefusal('snipwell', text)).toEqual({ code: 'syntaxError', params: { syntax: 'JSON', lineNumber } });
  });

  it('refuses 100,000 unclosed brackets', () => {
    expect(getRefusal('snipwell', '['.repeat(100_000)).code).toBe('truncated');
  });
});

describe('snippets', () => {
  it('requires only title and code, and ignores unknown keys', () => {
    expect(readSnippet({ rating: 5 })).toEqual({
      snippet: {
        id: '5ec2d7bb-fa4d-5e17-9730-e9fa21cd70c2',
        title: 'List',
        code: 'ls',
        description: '',
        language: 'plaintext',
        category: null,
        tags: [],
        isFavorite: false,
        pinnedAt: null,
        copyCount: 0,
        lastCopiedAt: null,
        createdAt: null,
        updatedAt: null,
        versions: [],
      },
      problems: [],
    });
  });

  it('keeps the code exactly', () => {
    expect(readSnippet({ code: '\n\ta  \r\nb\r' }).snippet.code).toBe('\n\ta  \r\nb\r');
  });

  it('derives one id from the composed and decomposed forms of a title', () => {
    expect(readSnippet({ title: 'Cafe\u0301' }).snippet.id).toBe(readSnippet({ title: 'Caf\u00E9' }).snippet.id);
  });

  it('derives an id from code that has an unpaired surrogate', () => {
    expect(readSnippet({ code: 'a\uD800' }).snippet.id).toMatch(/^[0-9a-f-]{36}$/);
  });

  it.each([
    ['Python', 'python'],
    ['PY', 'python'],
    ['py', 'python'],
    ['COBOL', 'COBOL'],
    ['', 'plaintext'],
  ])('reads the language %j as %s', (language, expectedKey) => {
    expect(readSnippet({ language }).snippet.language).toBe(expectedKey);
  });

  it.each([
    1_700_000_000_000,
    1_700_000_000_000.4,
    '1700000000000',
    '2023-11-14T22:13:20.000Z',
    '2023-11-15T06:13:20+08:00',
    '2023-11-14 22:13:20Z',
    '2023-11-14 19:13:20 -0300',
  ])('reads the timestamp %j', updatedAt => {
    expect(readSnippet({ updatedAt }).snippet.updatedAt).toBe(1_700_000_000_000);
  });

  it.each([true, 1, 'true'])('reads %j as a set flag', isFavorite => {
    expect(readSnippet({ isFavorite }).snippet.isFavorite).toBe(true);
  });

  it.each([
    [{ isPinned: true, pinnedAt: 5, updatedAt: 9 }, 5],
    [{ isPinned: true, updatedAt: 9 }, 9],
    [{ isPinned: false, pinnedAt: 5 }, null],
    [{ pinnedAt: 5 }, 5],
  ])('resolves %j to pinnedAt %j', (fields, expectedPinnedAt) => {
    expect(readSnippet(fields).snippet.pinnedAt).toBe(expectedPinnedAt);
  });

  it.each([
    ['createdAt', '01/02/2024'],
    ['updatedAt', '2024-02-31'],
    ['lastCopiedAt', 1e300],
    ['copyCount', -1],
    ['isFavorite', 'maybe'],
    ['tags', { a: 1 }],
    ['language', 'x'.repeat(61)],
    ['id', 'a\0b'],
    ['versions', 'none'],
  ])('reports an invalid %s and keeps the snippet', (field, value) => {
    expect(readSnippet({ [field]: value })).toMatchObject({
      snippet: { code: 'ls' },
      problems: [{ code: 'fieldIgnored', params: { field } }],
    });
  });

  it.each([
    ['tags', 'disk', null],
    ['versions', { code: 'dir', savedAt: 2 }, { code: '', savedAt: 1 }],
  ])('keeps the valid %s beside an invalid one', (field, validItem, invalidItem) => {
    expect(readSnippet({ [field]: [validItem, invalidItem] })).toMatchObject({
      snippet: { [field]: [validItem] },
      problems: [{ code: 'listItemsIgnored', params: { field, count: 1 } }],
    });
  });

  it('keeps the 20 newest versions', () => {
    const versions = Array.from({ length: 21 }, (_, index) => ({ code: `v${index}`, savedAt: 100 - index }));
    const { snippet, problems } = readSnippet({ versions });
    expect(snippet.versions.at(-1)).toEqual({ code: 'v19', savedAt: 81 });
    expect(problems).toEqual([{ code: 'excessVersionsDropped', params: { limit: 20 } }]);
  });

  it.each([
    ['titleEmpty', { title: ' ' }],
    ['titleTooLong', { title: 'x'.repeat(121) }],
    ['descriptionTooLong', { description: 'x'.repeat(2_001) }],
    ['codeEmpty', { code: '' }],
    ['codeWhitespaceOnly', { code: ' \n' }],
    ['nulCharacter', { code: 'a\0' }],
    ['codeTooLong', { code: 'x'.repeat(200_001) }],
  ])('fails a snippet with %s', (code, fields) => {
    expect(readSnippet(fields)).toMatchObject({ snippet: undefined, problems: [{ params: { problem: { code } } }] });
  });
});

describe('collections', () => {
  it('combines those whose names differ only in case', () => {
    const collections = [
      { name: 'Über', snippetIds: ['a'] },
      { name: 'über', snippetIds: ['b'] },
    ];
    expect(readJson('snipwell', buildExportFile({ collections })).collections).toMatchObject([
      { name: 'Über', memberships: [{ snippetId: 'a' }, { snippetId: 'b' }] },
    ]);
  });

  it('keeps one whose color is invalid', () => {
    expect(readJson('snipwell', buildExportFile({ collections: [{ name: 'Work', color: 'red' }] }))).toMatchObject({
      collections: [{ name: 'Work', color: null }],
      problems: [{ code: 'fieldIgnored', params: { field: 'color' } }],
    });
  });

  it('fails one without a name', () => {
    expect(readJson('snipwell', buildExportFile({ collections: [{ name: ' ' }] })).notices).toMatchObject([
      { status: 'failed', subject: { kind: 'collection', index: 0 } },
    ]);
  });
});

describe('readSettings', () => {
  it('replaces an invalid setting with its default and keeps the others', () => {
    expect(readSettings({ fontSize: 99, accentColor: '#7CD992' })).toMatchObject({
      settings: { fontSize: 13, accentColor: '#7cd992', viewMode: 'grid' },
      notices: [{ status: 'adjusted', problem: { code: 'fieldIgnored', params: { field: 'fontSize' } } }],
    });
  });
});
