import { listColoredTokens } from '../listColoredTokens';

describe('bash', () => {
  it.each([
    ["a command's name but not its arguments", 'git reset --soft HEAD~1 | wc -l', ['function: git', 'function: wc']],
    ['$# and ${#x} as variables', 'echo $# ${#x} # count', ['function: echo', 'type: $# ${#x}', 'comment: # count']],
    ['a hash inside a word as text', 'curl example.com/#top', ['function: curl']],
    [
      'a keyword only in command position',
      'for x in a; do echo done; done',
      ['keyword: for', 'keyword: in', 'keyword: do', 'function: echo', 'keyword: done'],
    ],
    [
      'a heredoc and the rest of its first line',
      "cat <<EOF | sort\nit's # text\nEOF\nls",
      ['function: cat', 'string: <<EOF', 'function: sort', "string: it's # text", 'string: EOF', 'function: ls'],
    ],
    [
      'quotes inside a quoted substitution',
      'cd "$(dirname "a # b")" up',
      ['function: cd', 'string: "$(dirname "a # b")"'],
    ],
    ['a command after an assignment', 'LC_ALL=C sort', ['function: sort']],
    ['a continuation line as arguments', 'docker run \\\n  nginx', ['function: docker']],
    ['a shift in arithmetic as an operator', 'x=$((1 <<2))\nls', ['number: 1', 'number: 2', 'function: ls']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'bash')).toEqual(expected);
  });
});

describe('julia', () => {
  it.each([
    ['transposes as operators', "a'*b' + 'c'", ["string: 'c'"]],
    ['a nested comment', '#= a #= b =# c =# 1', ['comment: #= a #= b =# c =#', 'number: 1']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'julia')).toEqual(expected);
  });
});

describe('lua', () => {
  it.each([
    ['a long string with a level', '[=[a]]b]=] .. 1', ['string: [=[a]]b]=]', 'number: 1']],
    ['a long comment', '--[[a\nb]] local n = #list', ['comment: --[[a', 'comment: b]]', 'keyword: local']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'lua')).toEqual(expected);
  });
});

describe('perl', () => {
  it.each([
    ['a last index as a variable', '$#list + 1 # note', ['number: 1', 'comment: # note']],
    ['a substitution', "$s =~ s/'/#/g; 1", ["string: s/'/#/g", 'number: 1']],
    ['nested brackets in a quote operator', "q(a (b) ') . 1", ["string: q(a (b) ')", 'number: 1']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'perl')).toEqual(expected);
  });
});

describe('powershell', () => {
  it.each([
    [
      'a path that ends in a backslash',
      'Get-Item -Path "C:\\" # note',
      ['function: Get-Item', 'key: -Path', 'string: "C:\\"', 'comment: # note'],
    ],
    ['a here-string', "@'\nit's\n'@; IF", ["string: @'", "string: it's", "string: '@", 'keyword: IF']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'powershell')).toEqual(expected);
  });
});

describe('python', () => {
  it.each([
    ['a triple-quoted string', "'''a\n# it's''' # note", ["string: '''a", "string: # it's'''", 'comment: # note']],
    ['a format string', 'f"{{a {len(b):#x}"', ['string: f"{{a', 'function: len', 'string: :#x', 'string: "']],
    ['a raw bytes string', "rb'\\d{2}'", ["string: rb'\\d{2}'"]],
    ['match only as a statement', 'match x:\nmatch = 1', ['keyword: match', 'number: 1']],
    ['a decorator but not a matrix product', '@cache\na @b', ['function: @cache']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'python')).toEqual(expected);
  });
});

describe('r', () => {
  it.each([
    ['a name with dots', 'is.na(x) %in% TRUE', ['function: is.na', 'keyword: %in% TRUE']],
    ['a raw string', 'r"(a"\\)" + 1L', ['string: r"(a"\\)"', 'number: 1L']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'r')).toEqual(expected);
  });
});

describe('ruby', () => {
  it.each([
    [
      'a block inside an interpolation',
      '"#{a.map { 1 }} b" # note',
      ['string: "', 'number: 1', 'string: b"', 'comment: # note'],
    ],
    [
      'a heredoc',
      "f(<<~A, 1)\n  it's\nA\nend",
      ['function: f', 'string: <<~A', 'number: 1', "string: it's", 'string: A', 'keyword: end'],
    ],
    ['a percent literal and symbols', "f %w[it's], if: :end", ["string: %w[it's]", 'key: if', 'key: :end']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'ruby')).toEqual(expected);
  });
});
