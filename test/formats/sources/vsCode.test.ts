import { getRefusal, readFiles, readJson } from '../formatHelpers';

describe('VS Code files', () => {
  it('keeps both snippets of a duplicate key', () => {
    const text = '{"Log": {"body": "a"}, "Log": {"body": "b"}}';
    expect(readFiles('vscode', { name: 'c.json', text }).snippets).toMatchObject([{ code: 'a' }, { code: 'b' }]);
  });

  it('keeps "//" inside a string', () => {
    expect(readJson('vscode', { Url: { body: 'https://a.test // b' } }).snippets[0].code).toBe('https://a.test // b');
  });

  it('joins the lines of a description', () => {
    expect(readJson('vscode', { A: { body: 'a', description: ['x', 'y'] } }).snippets[0].description).toBe('x\ny');
  });

  it.each([
    ['python.json', undefined, 'python'],
    ['objective-c (1).json', undefined, 'objectivec'],
    ['latex.json', undefined, 'latex'],
    ['my-rust.code-snippets', '', 'rust'],
    ['global.code-snippets', undefined, 'plaintext'],
    ['snippets.json', undefined, 'plaintext'],
    ['python.json', 'typescriptreact, javascript', 'tsx'],
    ['snippets.json', 'source.python', 'python'],
    ['snippets.json', 'latex', 'latex'],
  ])('reads the language in %s with scope %j as %s', (fileName, scope, expectedKey) => {
    expect(readJson('vscode', { A: { body: 'a', scope } }, fileName).snippets[0].language).toBe(expectedKey);
  });

  it('makes no tag of a prefix with other punctuation', () => {
    expect(readJson('vscode', { A: { body: 'a', prefix: ['log', 'for each', '<c'] } })).toMatchObject({
      snippets: [{ tags: ['log', 'for-each'] }],
      problems: [{ code: 'tagDropped', params: { tag: '<c' } }, { code: 'tagRenamed' }],
    });
  });

  it('makes a collection of a group', () => {
    expect(readJson('vscode', { Loops: { For: { body: 'for' } } })).toMatchObject({
      snippets: [{ title: 'For' }],
      collections: [{ name: 'Loops' }],
    });
  });

  it('reads a group that has a snippet named "body"', () => {
    const group = { body: { body: '<body>' }, head: { body: '<head>' } };
    expect(readJson('vscode', { Tags: group }).snippets).toMatchObject([{ title: 'body' }, { title: 'head' }]);
  });

  it('reads a scope selector group as a language', () => {
    expect(readJson('vscode', { '.source.go': { For: { body: 'for' } } })).toMatchObject({
      snippets: [{ language: 'go' }],
      collections: [],
    });
  });

  it.each([{ prefix: 'b' }, { description: 'd', Body: 'b' }])('fails the snippet %j, which has no body', entry => {
    expect(readJson('vscode', { A: { body: 'a' }, B: entry }).notices).toMatchObject([
      { status: 'failed', subject: { name: 'B' }, problem: { params: { field: 'body' } } },
    ]);
  });

  it('accepts a file that has only comments', () => {
    expect(getRefusal('vscode', '{\n// Place your snippets here\n}')).toBeNull();
  });
});
