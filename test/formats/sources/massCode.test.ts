import { getRefusal, readFiles, readJson } from '../formatHelpers';
import { SAMPLE_FILES } from '../sampleFiles';

function readDatabase(folders, ...entries) {
  const snippets = entries.map((entry, index) => ({ name: `S${index}`, content: [{ value: 'ls' }], ...entry }));
  return readJson('masscode', { folders, snippets, tags: [] }, 'db.json');
}

function readVaultSnippets(fragmentCount, bodyLines, lineBreak = '\n') {
  const contents = JSON.stringify(Array(fragmentCount).fill({ language: 'markdown' }));
  const text = ['---', `contents: ${contents}`, 'name: Notes', '---', '', ...bodyLines, ''].join(lineBreak);
  return readFiles('masscode', { name: 'Notes.md', text }).snippets;
}

function readVaultCodes(fragmentCount, bodyLines, lineBreak = '\n') {
  return readVaultSnippets(fragmentCount, bodyLines, lineBreak).map(snippet => snippet.code);
}

describe('db.json', () => {
  it('keeps Work/SQL and Home/SQL as two collections', () => {
    const folders = [
      { id: 'w', name: 'Work' },
      { id: 'h', name: 'Home' },
      { id: 'ws', name: 'SQL', parentId: 'w' },
      { id: 'hs', name: 'SQL', parentId: 'h' },
    ];
    const { collections } = readDatabase(folders, { folderId: 'ws' }, { folderId: 'hs' });
    expect(collections.map(collection => collection.name)).toEqual(['Work / SQL', 'Home / SQL']);
  });

  it('imports a snippet whose folder is missing', () => {
    expect(readDatabase([], { folderId: 'gone' })).toMatchObject({
      snippets: [{ code: 'ls' }],
      collections: [],
      problems: [{ code: 'folderMissing' }],
    });
  });

  it('ends a folder path at a cycle', () => {
    const folders = [
      { id: 'a', name: 'A', parentId: 'b' },
      { id: 'b', name: 'B', parentId: 'a' },
    ];
    expect(readDatabase(folders, { folderId: 'a' }).collections).toMatchObject([{ name: 'B / A' }]);
  });

  it('skips a trashed snippet', () => {
    expect(readDatabase([], { isDeleted: true })).toMatchObject({
      snippets: [],
      notices: [{ status: 'skipped', problem: { code: 'trashed' } }],
    });
  });
});

describe('vault files', () => {
  it('splits the fragments', () => {
    const lines = ['## Fragment: A', '```md', 'a', '', '```', '', '## Fragment: B', '```md', 'b', '```'];
    expect(readVaultCodes(2, lines)).toEqual(['a\n', 'b']);
  });

  it('reads a fragment that a formatter separated from its heading', () => {
    const lines = ['## Fragment: A', '', '```md', 'a', '```', '', '## Fragment: B', '```md', 'b', '```'];
    expect(readVaultCodes(2, lines)).toEqual(['a', 'b']);
  });

  it('reads a fragment that the front matter does not list', () => {
    const lines = ['## Fragment: A', '```md', 'a', '```', '## Fragment: B', '```sh', 'b', '```'];
    expect(readVaultSnippets(1, lines)).toMatchObject([{ code: 'a' }, { code: 'b', language: 'bash' }]);
  });

  it('keeps the text outside the fragments in the description', () => {
    const lines = ['Before', '', '## Fragment: A', '```md', 'a', '```', '', 'After'];
    expect(readVaultSnippets(1, lines)).toMatchObject([{ code: 'a', description: 'Before\n\nAfter' }]);
  });

  it('refuses front matter with 20,000 unclosed brackets', () => {
    expect(getRefusal('masscode', `---\nname: ${'['.repeat(20_000)}\n---\n`)).toEqual({
      code: 'syntaxError',
      params: { syntax: 'YAML', lineNumber: 2 },
    });
  });

  it.each(['````', '```'])('keeps a nested fence inside the fence %s', fence => {
    const lines = ['## Fragment: A', `${fence}md`, '```sh', 'ls', '```', 'after', fence];
    expect(readVaultCodes(1, lines)).toEqual(['```sh\nls\n```\nafter']);
  });

  it('keeps a fragment heading that is part of the code', () => {
    const lines = ['## Fragment: A', '````md', '## Fragment: B', '```', 'b', '```', '````'];
    expect(readVaultCodes(1, lines)).toEqual(['## Fragment: B\n```\nb\n```']);
  });

  it('keeps CRLF inside the code', () => {
    expect(readVaultCodes(1, ['## Fragment: A', '```md', 'a', 'b', '```'], '\r\n')).toEqual(['a\r\nb']);
  });

  it('reads a body without headings as one fragment', () => {
    expect(readVaultCodes(1, ['text'])).toEqual(['\ntext\n']);
  });

  it('reports the folder and tags that a lone file cannot name', () => {
    expect(readFiles('masscode', SAMPLE_FILES.massCodeVault).problems).toEqual([
      { code: 'folderMissing', params: {} },
      { code: 'tagNamesMissing', params: { count: 1 } },
    ]);
  });

  it('takes the folder and tags from a state.json that is picked with it', () => {
    const state = { snippets: [{ id: 7, filePath: 'Work/SQL/Row count.md' }], tags: [{ id: 4, name: 'stats' }] };
    const stateFile = { name: 'state.json', text: JSON.stringify(state) };
    expect(readFiles('masscode', SAMPLE_FILES.massCodeVault, stateFile)).toMatchObject({
      snippets: [{ tags: ['stats'] }],
      collections: [{ name: 'Work / SQL' }],
      problems: [],
    });
  });

  it.each(['# Readme', '---\ntitle: Post\n---\nText'])('refuses the Markdown %j', text => {
    expect(getRefusal('masscode', text, 'a.md')).toEqual({ code: 'unexpectedShape', params: { source: 'masscode' } });
  });
});
