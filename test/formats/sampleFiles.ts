import type { ImportSource, TextFile } from '../../src/formats/importSource';

function createJsonFile(source: ImportSource, name: string, content: object) {
  return { source, name, text: JSON.stringify(content, null, 2) };
}

/** One small, valid file of each format. Each holds one snippet. */
export const SAMPLE_FILES = {
  backup: createJsonFile('snipwell', 'library-2024-05-01.json', {
    format: 'snippet-library',
    schemaVersion: 1,
    exportedAt: '2024-05-01T10:00:00.000Z',
    kind: 'backup',
    snippets: [
      {
        id: 'snippet-1',
        title: 'Größe 大小 📏',
        code: 'os.path.getsize(path)',
        description: 'In bytes',
        language: 'PY',
        category: 'Utilities',
        tags: ['File System', 'हिंदी'],
        isFavorite: true,
        isPinned: true,
        pinnedAt: 3_000,
        copyCount: 2,
        lastCopiedAt: 4_000,
        createdAt: 1_000,
        updatedAt: '1970-01-01T00:00:02Z',
        versions: [{ code: 'os.stat(path).st_size', savedAt: 1_000 }],
      },
    ],
    collections: [{ name: 'Work', color: '#58a6ff', snippetIds: ['snippet-1'], addedAt: [1_500] }],
    tags: [{ name: 'unused', createdAt: 500 }],
    categories: [{ name: 'Utilities', createdAt: 600 }],
    settings: { fontSize: 20, accentColor: '#7cd992', viewMode: 'list', sortMode: 'title', locale: 'zh' },
  }),
  vsCode: {
    source: 'vscode',
    name: 'javascript.json',
    text: `{
      // Hooks
      "State": {
        "prefix": "us",
        "body": ["const [\${1:open}, set\${1/(.*)/\${1:/capitalize}/}] = useState($0); // \\\\$"],
        "description": "A state hook",
      },
    }`,
  },
  massCodeDatabase: createJsonFile('masscode', 'db.json', {
    folders: [{ id: 'f1', name: 'Ops', parentId: null }],
    tags: [{ id: 't1', name: 'disk' }],
    snippets: [
      {
        id: 'aB3dE6gH',
        name: 'Free space',
        description: null,
        content: [{ label: 'Fragment 1', language: 'sh', value: 'df -h' }],
        folderId: 'f1',
        tagsIds: ['t1'],
        isFavorites: true,
        isDeleted: false,
        createdAt: 1_000,
        updatedAt: 2_000,
      },
    ],
  }),
  massCodeVault: {
    source: 'masscode',
    name: 'Row count.md',
    text: [
      '---',
      'contents:',
      '  - id: 1',
      '    label: Fragment 1',
      '    language: pgsql',
      'createdAt: 1000',
      'description: Exact, so slow',
      'folderId: 3',
      'id: 7',
      'isDeleted: 0',
      'isFavorites: 1',
      'name: Row count',
      'tags: [4]',
      'updatedAt: 2000',
      '---',
      '',
      '## Fragment: Fragment 1',
      '```pgsql',
      'SELECT count(*) FROM t;',
      '```',
      '',
    ].join('\n'),
  },
  snippetsLabLegacy: createJsonFile('snippetslab', 'library.json', {
    'Snippets Count': '1',
    Snippets: [
      {
        Title: 'Reset',
        Folder: 'Styles',
        Tags: ['layout'],
        'Date Created': '2020-05-24 21:01:04 -0300',
        'Date Modified': '2020-05-26 24:30:00 +0100',
        Fragments: [{ Title: 'Fragment', Content: '* { margin: 0 }', Note: 'Put it first', Language: 'CSS' }],
      },
    ],
  }),
  snippetsLab: createJsonFile('snippetslab', 'library.json', {
    contents: {
      folders: [{ uuid: 'F1', title: 'Work', children: [{ uuid: 'F2', title: 'Shell' }] }],
      tags: [{ uuid: 'T1', title: 'net' }],
      snippets: [
        {
          title: 'Open ports',
          folder: 'F2',
          tags: ['T1'],
          dateCreated: '2023-01-02T03:04:05Z',
          fragments: [{ title: 'Fragment', content: 'ss -ltn', note: 'Linux only', language: 'BashLexer' }],
        },
      ],
    },
  }),
  byteStash: createJsonFile('bytestash', 'bytestash-export.json', {
    version: '1.0',
    exported_at: '2024-05-01T10:00:00.000Z',
    snippets: [
      {
        id: 1,
        title: 'Sleep',
        description: 'Blocks the goroutine',
        categories: ['time'],
        fragments: [{ file_name: 'main.go', code: 'time.Sleep(d)', language: 'go', position: 0 }],
        is_pinned: 1,
        is_favorite: 0,
        updated_at: '2024-04-01 08:00:00Z',
      },
    ],
  }),
  raycast: createJsonFile('raycast', 'bash.json', [
    { name: 'Commit', keyword: '!gc', text: 'git commit -m "{argument name="message"}"{cursor}' },
  ]),
  pet: {
    source: 'pet',
    name: 'snippet.toml',
    text: '[[Snippets]]\n  Description = "Ping"\n  Output = "64 bytes"\n  Tag = ["net"]\n  command = "ping -c <count=3> <host>"\n',
  },
  gist: createJsonFile('gist', 'gist.json', {
    id: 'aa11',
    description: '[Greeting] Prints a line #ruby',
    created_at: '2022-01-01T00:00:00Z',
    updated_at: '2022-02-01T00:00:00Z',
    files: { 'hello.rb': { filename: 'hello.rb', language: 'Ruby', truncated: false, content: 'puts "hi"' } },
  }),
  sourceFile: { source: 'files', name: 'Makefile', text: 'build:\r\n\tmake all  \r\n' },
} satisfies Record<string, TextFile & { source: ImportSource }>;
