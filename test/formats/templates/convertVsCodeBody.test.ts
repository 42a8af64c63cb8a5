import fc from 'fast-check';
import { fillPlaceholders } from '../../../src/domain/placeholders';
import { convertVsCodeBody } from '../../../src/formats/templates/convertVsCodeBody';

describe('convertVsCodeBody', () => {
  it.each([
    ['a default that is a name', 'open(${1:path})', 'open({{path}})'],
    ['another default', 'sleep ${1:0.5}', 'sleep {{value1=0.5}}'],
    ['tabstops without defaults', 'max($1, ${2})', 'max({{value1=}}, {{value2=}})'],
    ['linked tabstops', '$1 < n; ${1:i}++; ${1:j}', '{{i}} < n; {{i}}++; {{i}}'],
    ['unlinked tabstops with one default', '${1:key}: ${2:key}', '{{key}}: {{key_2=key}}'],
    ['the final cursor', 'a$0b${0}c', 'abc'],
    ['final cursors with defaults', '${0:pass} ${0:# body}', '{{pass}} # body'],
    ['nested tabstops', '${1:f(${2:x})} $1', 'f({{x}}) f({{x}})'],
    ['choices', '${1|a\\,b\\|c,d|}', '{{value1=a,b|c}}'],
    ['a default with a brace', 'x = ${1:{\\}}; $1', 'x = {}; {}'],
    ['a default with a line break', '${1:a\nb}', 'a\nb'],
    ['an editor variable', '$TM_FILENAME ${CURRENT_YEAR:2024}', '{{TM_FILENAME=}} {{CURRENT_YEAR=2024}}'],
    ['an unknown variable', '$total + ${total}', '{{total}} + {{total}}'],
    ['escapes', '\\$this \\} \\\\ \\n', '$this } \\ \\n'],
    ['an escaped dollar sign before a tabstop', '\\$${1:name}', '${{name}}'],
    ['literal double braces without tabstops', '{{else}}$0', '{{else}}'],
  ])('converts %s', (_description, body, expectedCode) => {
    expect(convertVsCodeBody(body).code).toBe(expectedCode);
  });

  it.each(['$', '$(pwd)', '${1:open', '${1|a,b}', '${array[@]}', '${1/(/x/}', 'a\\', '}'])('keeps %j as text', body => {
    expect(convertVsCodeBody(body).code).toBe(body);
  });

  it.each([
    ['${1:open} set${1/(.*)/${1:/capitalize}/}', 'open setOpen'],
    ['${1:my-item} ${1/(.*)/${1:/pascalcase} ${1:/camelcase} ${1:/upcase}/}', 'my-item MyItem myItem MY-ITEM'],
    ['${1:a b c} ${1/ /\\//g}', 'a b c a/b/c'],
    ['${1:x} ${1/(x)|(y)/${1:+X}${2:-no}${2:?a:b}/}', 'x Xnob'],
    ['${1:x} ${1/(y)/${1:none}/}', 'x none'],
    ['{{#if ${1:ok}}}a{{else}}{{ok=1}}{{/if}}', '{{#if ok}}a{{else}}{{ok=1}}{{/if}}'],
    ['package $TM_DIRECTORY_BASE;', 'package ;'],
    ['props<{${1:key}: ${2:type}}>', 'props<{key: type}>'],
  ])('converts %s so that filling in nothing gives %j', (body, expectedText) => {
    expect(fillPlaceholders(convertVsCodeBody(body).code, new Map()).text).toBe(expectedText);
  });

  it('reports each kind of omission once', () => {
    expect(convertVsCodeBody('${1|a,b|} ${2|c,d|} ${1/a/b/}').repairs.map(repair => repair.code)).toEqual([
      'choicesOmitted',
      'transformOmitted',
    ]);
  });

  it('does not run a pattern that can backtrack exponentially', () => {
    expect(convertVsCodeBody('${1:aaab} ${1/(a+)+b/x/}').code).toBe('{{aaab}} {{aaab}}');
  });

  it.each([
    ['nested 10,000 deep', '${1:'.repeat(10_000)],
    [
      'that doubles 40 times',
      Array.from({ length: 40 }, (_, index) => `\${${index + 2}:$${index + 1}$${index + 1}}`).join(''),
    ],
    ['with thousands of transforms', `\${1:a}${'${1/a/b/}'.repeat(5_000)}`],
  ])('fails a body %s', (_description, body) => {
    expect(() => convertVsCodeBody(body)).toThrow('bodyTooComplex');
  });

  it('converts any sequence of syntax fragments without an exception', () => {
    const fragments = '$ ${ } { {{ }} 0 1 a : | , \\ / = ${1: ${2: $1 $2 ${a: ${1| |} ${1/ (.*)/ /g} ? + \n'.split(' ');
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...fragments), maxLength: 30, size: 'max' }), body => {
        expect(() => convertVsCodeBody(body)).not.toThrow();
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it('restores any text from its escaped form', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'${}\\1a:|/\n'), maxLength: 30 }), text => {
        expect(convertVsCodeBody(text.replace(/[$}\\]/g, '\\$&')).code).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
