import { listColoredTokens } from '../listColoredTokens';

describe('diff', () => {
  it.each([
    ['added and removed lines', '-old\n+new\n a - b', ['deleted: -old', 'inserted: +new']],
    [
      'file and hunk headers',
      '--- a/x\n+++ b/x\n@@ -1 +1 @@ main',
      ['type: --- a/x', 'type: +++ b/x', 'function: @@ -1 +1 @@'],
    ],
    ['a removed SQL comment', '--- note\n kept', ['deleted: --- note']],
    ['a context line that starts with a dash as text', '+a\n - item', ['inserted: +a']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'diff')).toEqual(expected);
  });
});

describe('dockerfile', () => {
  it.each([
    ['a stage', 'FROM node:20 AS build', ['keyword: FROM', 'keyword: AS']],
    [
      'a continued shell command',
      'RUN npm ci \\\n  && env\nUSER app',
      ['keyword: RUN', 'function: npm', 'function: env', 'keyword: USER'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'dockerfile')).toEqual(expected);
  });
});

describe('graphql', () => {
  it.each([
    ['an operation', 'query Find($id: ID = 1)', ['keyword: query', 'function: Find', 'number: 1']],
    ['a field named type', 'type User { type: String }', ['keyword: type', 'type: User', 'key: type', 'type: String']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'graphql')).toEqual(expected);
  });
});

describe('hcl', () => {
  it.each([
    [
      'quotes inside an interpolation',
      'name = "${f("a")}"',
      ['key: name', 'string: "', 'function: f', 'string: "a"', 'string: "'],
    ],
    [
      'a heredoc',
      'a = <<-EOT\n # text\n EOT\nb = 1',
      ['key: a', 'string: <<-EOT', 'string: # text', 'string: EOT', 'key: b', 'number: 1'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'hcl')).toEqual(expected);
  });
});

describe('ini', () => {
  it.each([
    [
      'a section and an inline comment',
      "[a]\nb = it's ; note",
      ['type: [a]', 'key: b', "string: it's", 'comment: ; note'],
    ],
    ['the key after a Windows path', 'a = C:\\\nb = x#y', ['key: a', 'string: C:\\', 'key: b', 'string: x#y']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'ini')).toEqual(expected);
  });
});

describe('json', () => {
  it.each([
    [
      'keys and values',
      '{"a\\"": "b:", "c": [-1.5e3, null]}',
      ['key: "a\\""', 'string: "b:"', 'key: "c"', 'number: -1.5e3', 'keyword: null'],
    ],
    ['a comment but not a URL', '"http://a" // note', ['string: "http://a"', 'comment: // note']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'json')).toEqual(expected);
  });
});

describe('makefile', () => {
  it.each([
    ['a target and its recipe', 'all: app\n\t@echo "done"', ['type: all', 'function: echo', 'string: "done"']],
    ['an assignment', 'FILES := $(wildcard *.c) # note', ['key: FILES', 'function: wildcard', 'comment: # note']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'makefile')).toEqual(expected);
  });
});

describe('markdown', () => {
  it.each([
    ['fenced code in its language', '```py\n# note\n```\n# Title', ['type: py', 'comment: # note', 'key: # Title']],
    ['fenced code in an unknown language as text', '```cobol\n# text\n```', ['type: cobol']],
    ['an unterminated fence', '```js\nreturn', ['type: js', 'keyword: return']],
    ['inline code and emphasis', "It's `a` in snake_case_name, **b**", ['string: `a`', 'function: **b**']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'markdown')).toEqual(expected);
  });
});

describe('nginx', () => {
  it.each([
    [
      'directives',
      'server { listen 80; } # note',
      ['keyword: server', 'keyword: listen', 'number: 80', 'comment: # note'],
    ],
    ['a variable in a URL', 'proxy_pass http://$host/#a;', ['keyword: proxy_pass', 'type: $host']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'nginx')).toEqual(expected);
  });
});

describe('sql', () => {
  it.each([
    ['keywords in any case', 'Select a FROM b where c', ['keyword: Select', 'keyword: FROM', 'keyword: where']],
    ['a doubled quote', "'it''s -- a' -- note", ["string: 'it''s -- a'", 'comment: -- note']],
    ['a string that ends in a backslash', "'C:\\' OR 1", ["string: 'C:\\'", 'keyword: OR', 'number: 1']],
    ['a quote escaped with a backslash', "'it\\'s' OR 1", ["string: 'it\\'s'", 'keyword: OR', 'number: 1']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'sql')).toEqual(expected);
  });
});

describe('toml', () => {
  it.each([
    ['a table and a date', '[[a.b]]\nc = 2024-05-27', ['type: [[a.b]]', 'key: c', 'number: 2024-05-27']],
    [
      'a quoted key and a literal string',
      '"a b" = \'C:\\\' # note',
      ['key: "a b"', "string: 'C:\\'", 'comment: # note'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'toml')).toEqual(expected);
  });
});

describe('yaml', () => {
  it.each([
    [
      'an apostrophe in a plain scalar',
      "a: it's 1 # note\nb: 2",
      ['key: a', "string: it's 1", 'comment: # note', 'key: b', 'number: 2'],
    ],
    ['a block scalar', '- a: |\n    b: # c\n  d: true', ['key: a', 'string: b: # c', 'key: d', 'keyword: true']],
    ['a URL', '- http://a/#b', ['string: http://a/#b']],
    ['a flow mapping', 'a: { b: 1, c: [d] }', ['key: a', 'key: b', 'number: 1', 'key: c', 'string: d']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'yaml')).toEqual(expected);
  });
});
