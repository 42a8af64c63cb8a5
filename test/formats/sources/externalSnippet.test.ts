import { getRefusal, readFiles, readJson } from '../formatHelpers';
import { SAMPLE_FILES } from '../sampleFiles';

function readByteStash(...snippets) {
  return readJson('bytestash', { version: '1.0', exported_at: '', snippets });
}

describe('the fields of each source', () => {
  it.each(
    Object.entries({
      vsCode: {
        title: 'State',
        code: 'const [{{open}}, set{{Open}}] = useState(); // $',
        description: 'A state hook',
        language: 'javascript',
        tags: ['us'],
      },
      massCodeDatabase: {
        title: 'Free space',
        code: 'df -h',
        language: 'bash',
        tags: ['disk'],
        isFavorite: true,
        createdAt: 1_000,
        updatedAt: 2_000,
      },
      massCodeVault: {
        title: 'Row count',
        code: 'SELECT count(*) FROM t;',
        description: 'Exact, so slow',
        language: 'sql',
        isFavorite: true,
        updatedAt: 2_000,
      },
      snippetsLabLegacy: {
        title: 'Reset',
        code: '* { margin: 0 }',
        description: 'Put it first',
        language: 'css',
        tags: ['layout'],
        createdAt: Date.parse('2020-05-25T00:01:04Z'),
        updatedAt: Date.parse('2020-05-25T23:30:00Z'),
      },
      snippetsLab: { title: 'Open ports', code: 'ss -ltn', description: 'Linux only', language: 'bash', tags: ['net'] },
      byteStash: {
        title: 'Sleep',
        code: 'time.Sleep(d)',
        language: 'go',
        tags: ['time'],
        category: null,
        pinnedAt: Date.parse('2024-04-01T08:00:00Z'),
      },
      raycast: { title: 'Commit', code: 'git commit -m "{{message}}"', description: '!gc', language: 'bash' },
      pet: {
        title: 'Ping',
        code: 'ping -c {{count=3}} {{host}}',
        description: '64 bytes',
        language: 'bash',
        tags: ['net'],
      },
      gist: {
        title: 'Greeting',
        code: 'puts "hi"',
        description: 'Prints a line #ruby',
        language: 'ruby',
        tags: ['ruby'],
      },
      sourceFile: { title: 'Makefile', code: 'build:\r\n\tmake all  \r\n', language: 'makefile' },
    }),
  )('maps the %s sample', (key, expectedFields) => {
    expect(readFiles(SAMPLE_FILES[key].source, SAMPLE_FILES[key]).snippets).toMatchObject([expectedFields]);
  });

  it.each(['snipwell', 'vscode', 'masscode', 'snippetslab', 'bytestash', 'raycast', 'pet', 'gist'])(
    'refuses the files of every other source as %s',
    source => {
      const otherFiles = Object.values(SAMPLE_FILES).filter(file => file.source !== source);
      expect(otherFiles.filter(({ text, name }) => getRefusal(source, text, name) === null)).toEqual([]);
    },
  );

  it('detects the language of a source file whose name gives none', () => {
    expect(readFiles('files', { name: 'deploy', text: '#!/bin/bash\nls\n' }).snippets[0].language).toBe('bash');
  });
});

describe('the rules that all sources share', () => {
  it('makes one snippet of each fragment, in position order, with the shared tags', () => {
    const fragments = [
      { file_name: 'b.css', code: 'b', position: 1 },
      { file_name: 'a.html', code: 'a', position: 0 },
    ];
    expect(readByteStash({ title: 'Card', categories: ['ui'], fragments }).snippets).toMatchObject([
      { title: 'Card — a.html', tags: ['ui'] },
      { title: 'Card — b.css', tags: ['ui'] },
    ]);
  });

  it.each([[[]], [[{ code: ' \n' }]], [[{ code: null }]]])('skips a snippet whose fragments are %j', fragments => {
    expect(readByteStash({ title: 'Blank', fragments }).notices).toMatchObject([
      { status: 'skipped', subject: { name: 'Blank' } },
    ]);
  });

  it('keeps the other fragments when one is too long', () => {
    const { snippets, notices } = readByteStash({
      title: 'T',
      fragments: [{ code: 'x'.repeat(200_001) }, { code: 'y' }],
    });
    expect(snippets).toMatchObject([{ title: 'T — 2' }]);
    expect(notices).toMatchObject([{ status: 'failed', subject: { name: 'T — 1' } }]);
  });

  it('keeps the other snippets when an entry has the wrong shape', () => {
    const { snippets, problems } = readByteStash(7, { title: 'A' }, { title: 'B', fragments: [{ code: 'b' }] });
    expect(snippets).toMatchObject([{ title: 'B' }]);
    expect(problems).toEqual([
      { code: 'notAnObject', params: {} },
      { code: 'invalidField', params: { field: 'fragments' } },
    ]);
  });

  it('titles an untitled snippet with its first line', () => {
    expect(readByteStash({ title: null, fragments: [{ code: '\n  ls -la\npwd' }] })).toMatchObject({
      snippets: [{ title: 'ls -la' }],
      problems: [{ code: 'titleDerived' }],
    });
  });

  it('keeps the code when all of the metadata is invalid', () => {
    const entry = { title: {}, description: [], categories: 3, is_pinned: 'x', updated_at: 'soon' };
    expect(readByteStash({ ...entry, fragments: [{ code: 'ls', language: 1 }] }).snippets).toMatchObject([
      { code: 'ls' },
    ]);
  });
});
