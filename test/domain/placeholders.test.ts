import { fillPlaceholders, findPlaceholders, formatPlaceholder } from '../../src/domain/placeholders';

describe('findPlaceholders', () => {
  it('lists each name once, in order of first use', () => {
    expect(findPlaceholders('ssh -L {{port=5432}}:localhost:{{port}} {{host}}')).toEqual([
      { name: 'port', defaultValue: '5432' },
      { name: 'host', defaultValue: null },
    ]);
  });

  it('uses the first default that is given for a name', () => {
    expect(findPlaceholders('{{a}} {{a=1}} {{a=2}}')).toEqual([{ name: 'a', defaultValue: '1' }]);
  });

  it.each([
    ['{{{args}}}', 'args', null],
    ['${{VAR}}', 'VAR', null],
    ['{{主机=本地}}', '主机', '本地'],
    ['{{user.first-name}}', 'user.first-name', null],
    ['{{flags=}}', 'flags', ''],
    ['{{query= a=b }}', 'query', ' a=b '],
  ])('finds one placeholder in %s', (code, name, defaultValue) => {
    expect(findPlaceholders(code)).toEqual([{ name, defaultValue }]);
  });

  it.each([
    '{{ msg }}',
    "style={{color: 'red'}}",
    '${{ secrets.KEY }}',
    'int grid[1][1] = {{0}};',
    '{{}}',
    '{{name =x}}',
    '{{a=line\nbreak}}',
    '{{a={b}}',
  ])('finds none in %j', code => {
    expect(findPlaceholders(code)).toEqual([]);
  });
});

describe('fillPlaceholders', () => {
  it('inserts a value at every use of its name, and reports the ranges', () => {
    expect(fillPlaceholders('{{port}}:db:{{port}}', new Map([['port', '80']]))).toEqual({
      text: '80:db:80',
      valueRanges: [
        { start: 0, end: 2 },
        { start: 6, end: 8 },
      ],
    });
  });

  it.each([
    ['{{host=localhost}}', 'localhost'],
    ['{{host}} {{host=localhost}}', 'localhost localhost'],
    ['[{{host=}}]', '[]'],
    ['{{host}}', 'host'],
  ])('turns %s into %j when the value is empty', (code, expectedText) => {
    expect(fillPlaceholders(code, new Map([['host', '']])).text).toBe(expectedText);
  });

  it.each(['$&', '$1', '{{b}}'])('inserts the value %s literally', value => {
    const valuesByName = new Map([
      ['a', value],
      ['b', 'B'],
    ]);
    expect(fillPlaceholders('{{a}} {{b}}', valuesByName).text).toBe(`${value} B`);
  });

  it('keeps outer braces and a dollar sign as text', () => {
    expect(fillPlaceholders('{{{a}}} ${{a}}', new Map([['a', 'x']])).text).toBe('{x} $x');
  });
});

describe('formatPlaceholder', () => {
  it.each([
    ['host', null, '{{host}}'],
    ['port', '80', '{{port=80}}'],
    ['two words', null, null],
    ['a=b', null, null],
    ['options', '{}', null],
    ['body', 'a\nb', null],
  ])('formats name %j with default %j as %j', (name, defaultValue, expectedText) => {
    expect(formatPlaceholder({ name, defaultValue })).toBe(expectedText);
  });
});
