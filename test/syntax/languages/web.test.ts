import { listColoredTokens } from '../listColoredTokens';

describe('css', () => {
  it.each([
    ['a declaration without a semicolon', 'p{margin:-1.5em}', ['type: p', 'key: margin', 'number: -1.5em']],
    [
      'a pseudo-class as a selector',
      'a:hover { color: #fff; }',
      ['type: a', 'function: :hover', 'key: color', 'number: #fff'],
    ],
    ['an unquoted URL as text', '@import url(a/*b);', ['keyword: @import', 'function: url']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'css')).toEqual(expected);
  });
});

describe('html', () => {
  it.each([
    ['an apostrophe in text', '<p id="a">It\'s</p>', ['key: p', 'function: id', 'string: "a"', 'key: p']],
    ['a script', '<script>if (a<b) f()</script>', ['key: script', 'keyword: if', 'function: f', 'key: script']],
    ['a style sheet', '<STYLE>p { top: 0 }</STYLE>', ['key: STYLE', 'type: p', 'key: top', 'number: 0', 'key: STYLE']],
    [
      "a closing tag inside a script's comment",
      '<script>// a</script>if',
      ['key: script', 'comment: // a', 'key: script'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'html')).toEqual(expected);
  });
});

describe('javascript', () => {
  it.each([
    [
      'nested template strings',
      '`a${f({ b: `c${1}` })}d`',
      ['string: `a', 'function: f', 'string: `c', 'number: 1', 'string: `', 'string: d`'],
    ],
    ['a regular expression with a slash in a class', 'x = /[/\'"]\\//g; 1', ['string: /[/\'"]\\//g', 'number: 1']],
    ['division', 'f(a) / 2 / b', ['function: f', 'number: 2']],
    ['division at the start of a line', 'a\n  / 2', ['number: 2']],
    [
      'a method with the name of a keyword',
      'promise.catch(...new Set())',
      ['function: catch', 'keyword: new', 'type: Set'],
    ],
    ['a property with the name of a keyword as text', 'x = { default: 1 }', ['number: 1']],
    ['the line after an unterminated string', "'open\nreturn", ["string: 'open", 'keyword: return']],
    ['a non-ASCII name that ends in a keyword as text', 'let caféin', ['keyword: let']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'javascript')).toEqual(expected);
  });
});

describe('jsx', () => {
  it.each([
    [
      'apostrophes and keywords in text',
      "x = <p>Don't do {1}</p>; null",
      ['key: p', 'number: 1', 'key: p', 'keyword: null'],
    ],
    ['an arrow function in an attribute', '<A b={() => 1} />', ['key: A', 'function: b', 'number: 1']],
    ['a comparison', "a <b && c > 'd'", ["string: 'd'"]],
    ['a fragment', 'return <>if<br /></> || 1', ['keyword: return', 'key: br', 'number: 1']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'jsx')).toEqual(expected);
  });
});

describe('php', () => {
  it.each([
    ['code without an opening tag', 'echo $class; // note', ['keyword: echo', 'comment: // note']],
    ['code with an opening tag', '<?php echo 1;', ['key: <?php', 'keyword: echo', 'number: 1']],
    ['a template', "<p>It's for <?= 1 ?></p>", ['key: p', 'key: <?=', 'number: 1', 'key: ?>', 'key: p']],
    ['a closing tag inside a comment', "// a ?> it's", ['comment: // a', 'key: ?>']],
    ['a heredoc', "<<<A\nit's\nA; 1", ['string: <<<A', "string: it's", 'string: A', 'number: 1']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'php')).toEqual(expected);
  });
});

describe('scss', () => {
  it.each([
    ['a variable and a line comment', "$gap: 1px; // it's", ['key: $gap', 'number: 1px', "comment: // it's"]],
    ['a nested selector', '&-a { @include b($c); }', ['function: &-a', 'keyword: @include', 'function: b', 'type: $c']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'scss')).toEqual(expected);
  });
});

describe('tsx', () => {
  it.each([
    ['type parameters of an arrow function', "f = <T,>(a: T) => 'b'", ['type: T', 'type: T', "string: 'b'"]],
    ['an element with type arguments', "<List<Row>>It's</List>", ['key: List', 'type: Row', 'key: List']],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'tsx')).toEqual(expected);
  });
});

describe('typescript', () => {
  it.each([
    ['a call with type arguments', "useState<string>('')", ['function: useState', 'type: string', "string: ''"]],
    ['type only as a declaration', 'type Id = 1; type = 2', ['keyword: type', 'type: Id', 'number: 1', 'number: 2']],
    ['a type assertion', "a = <any>b; 'c'", ['type: any', "string: 'c'"]],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'typescript')).toEqual(expected);
  });
});

describe('xml', () => {
  it.each([
    ['a CDATA section', '<a><![CDATA[<b>]]></a>', ['key: a', 'string: <![CDATA[<b>]]>', 'key: a']],
    [
      'brackets in an attribute and a comment',
      "<x:a b='>'/><!-- <c> -->",
      ['key: x:a', 'function: b', "string: '>'", 'comment: <!-- <c> -->'],
    ],
  ])('tokenizes %s', (_title, code, expected) => {
    expect(listColoredTokens(code, 'xml')).toEqual(expected);
  });
});
