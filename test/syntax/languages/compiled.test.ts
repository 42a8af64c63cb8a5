import { listColoredTokens } from '../listColoredTokens';

describe('c', () => {
  it.each([
    ['an include path', '#include <stdio.h>', ['keyword: #include', 'string: <stdio.h>']],
    ['a quote in a character literal', "char c = '\"'; // quote", ['type: char', "string: '\"'", 'comment: // quote']],
    ['number forms', 'f(0xFFu, 1.5e-3, .5f)', ['function: f', 'number: 0xFFu', 'number: 1.5e-3', 'number: .5f']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'c')).toEqual(expected);
  });
});

describe('cpp', () => {
  it.each([
    ['a raw string with a delimiter', 'R"x(a)" // b)x" + 1', ['string: R"x(a)" // b)x"', 'number: 1']],
    ['digit separators', "auto n = 1'000;", ['keyword: auto', "number: 1'000"]],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'cpp')).toEqual(expected);
  });
});

describe('csharp', () => {
  it.each([
    ['a verbatim string', '@"a""b\\" + 1', ['string: @"a""b\\"', 'number: 1']],
    ['interpolation and escaped braces', '$"{{a {1}"', ['string: $"{{a', 'number: 1', 'string: "']],
    ['a method but not a property', 'user.Name.Trim()', ['function: Trim']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'csharp')).toEqual(expected);
  });
});

describe('dart', () => {
  it.each([
    ['quotes inside an interpolation', "'${f('a')} b'", ["string: '", 'function: f', "string: 'a'", "string: b'"]],
    ['a raw string', "r'$a\\' + 1", ["string: r'$a\\'", 'number: 1']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'dart')).toEqual(expected);
  });
});

describe('go', () => {
  it.each([
    ['a multiline raw string', '`a\\\nb\\` + 1', ['string: `a\\', 'string: b\\`', 'number: 1']],
    ['an exported function', 'func Find(id int) *User', ['keyword: func', 'function: Find', 'type: int', 'type: User']],
    ['an exported field as text', 'User{Name: nil}', ['type: User', 'keyword: nil']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'go')).toEqual(expected);
  });
});

describe('groovy', () => {
  it.each([
    [
      'interpolation in double quotes only',
      '"${1}" + \'${2}\'',
      ['string: "', 'number: 1', 'string: "', "string: '${2}'"],
    ],
    ['a call with a closure', 'try { plugins { } }', ['keyword: try', 'function: plugins']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'groovy')).toEqual(expected);
  });
});

describe('java', () => {
  it.each([
    ['a text block', '"""\na "b"\n""" + 1L', ['string: """', 'string: a "b"', 'string: """', 'number: 1L']],
    [
      'an annotation and a contextual keyword',
      '@Valid var record = null;',
      ['function: @Valid', 'keyword: var', 'keyword: null'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'java')).toEqual(expected);
  });
});

describe('kotlin', () => {
  it.each([
    ['a raw string with interpolation', '"""${1}\\""" + 2', ['string: """', 'number: 1', 'string: \\"""', 'number: 2']],
    [
      'a modifier only before a declaration',
      'data class A(val data: B)',
      ['keyword: data class', 'type: A', 'keyword: val', 'type: B'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'kotlin')).toEqual(expected);
  });
});

describe('objectivec', () => {
  it.each([
    [
      'a message',
      '[view setTitle:@"a" animated:YES];',
      ['function: setTitle', 'string: @"a"', 'function: animated', 'keyword: YES'],
    ],
    ['an interface', '@interface Row : NSObject', ['keyword: @interface', 'type: Row', 'type: NSObject']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'objectivec')).toEqual(expected);
  });
});

describe('rust', () => {
  it.each([
    [
      'lifetimes and character literals',
      "fn f<'a>(x: &'a u8) { 'a' }",
      ['keyword: fn', 'function: f', "type: 'a", "type: 'a u8", "string: 'a'"],
    ],
    ['a raw string', 'r#"a"\\"# + 1', ['string: r#"a"\\"#', 'number: 1']],
    [
      'a nested comment',
      '/* a /* b */ c */ vec![0..2]',
      ['comment: /* a /* b */ c */', 'function: vec!', 'number: 0', 'number: 2'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'rust')).toEqual(expected);
  });
});

describe('scala', () => {
  it.each([
    [
      'interpolation only with a prefix',
      's"${1}" + "${2}"',
      ['string: s"', 'number: 1', 'string: "', 'string: "${2}"'],
    ],
    ['a method without parentheses', 'def size: Int', ['keyword: def', 'function: size', 'type: Int']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'scala')).toEqual(expected);
  });
});

describe('swift', () => {
  it.each([
    ['a call inside an interpolation', '"a \\(f(1)) b"', ['string: "a', 'function: f', 'number: 1', 'string: b"']],
    ['a raw string', '#"a"\\(1)"# + 2', ['string: #"a"\\(1)"#', 'number: 2']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'swift')).toEqual(expected);
  });
});

describe('zig', () => {
  it.each([
    ['a multiline string', '\\\\a "b // c\n;', ['string: \\\\a "b // c']],
    ['a builtin', 'const std = @import("std");', ['keyword: const', 'function: @import', 'string: "std"']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'zig')).toEqual(expected);
  });
});
