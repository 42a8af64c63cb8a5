import { readJson } from '../formatHelpers';

function readGist(fields) {
  return readJson('gist', [{ id: '1', files: { 'a.py': { language: null, content: 'a' } }, ...fields }]);
}

describe('gist files', () => {
  it.each([
    [null, { title: 'a.py', tags: [] }],
    ['Fix for C# bug #12', { title: 'Fix for C# bug #12', tags: [] }],
    ['[Retry] With backoff #http #c++', { title: 'Retry', tags: ['http', 'c++'] }],
    ['[Retry] With backoff #tags: http, 网络', { title: 'Retry', description: 'With backoff', tags: ['http', '网络'] }],
    ['Read items[0]', { title: 'Read items[0]' }],
    ['Two\nlines', { title: 'Two lines' }],
  ])('reads the description %j', (description, expectedFields) => {
    expect(readGist({ description }).snippets).toMatchObject([expectedFields]);
  });

  it.each([
    ['Demo', ['Demo — a.py', 'Demo — b.py']],
    ['', ['a.py', 'b.py']],
  ])('titles several files under the description %j', (description, expectedTitles) => {
    const { snippets } = readGist({ description, files: { 'a.py': { content: 'a' }, 'b.py': { content: 'b' } } });
    expect(snippets.map(snippet => snippet.title)).toEqual(expectedTitles);
  });

  it('takes a missing language from the extension', () => {
    expect(readGist({}).snippets[0].language).toBe('python');
  });

  it.each([
    ['contentOmitted', { files: { 'a.py': {} } }],
    ['contentTruncated', { files: { 'a.py': { content: 'a', truncated: true } } }],
    ['fileListTruncated', { truncated: true }],
  ])('reports %s as a failure', (code, fields) => {
    expect(readGist(fields).notices).toMatchObject([{ status: 'failed', problem: { code } }]);
  });
});
