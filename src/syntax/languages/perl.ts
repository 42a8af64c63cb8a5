import { LETTERS } from '../characters';
import { createNestedRule, HASH_COMMENT, NUMBER } from '../rules/common';
import { BACKSLASH_ESCAPE, createHeredocRule, createStringRule, REGEX_LITERAL } from '../rules/strings';
import type { LanguageDefinition, Rule } from '../types';

const VARIABLE: Rule = { triggers: '$@', pattern: /[$@]\w+(?:::\w+)*/y, type: 'plain' };

export const perl: LanguageDefinition<'perl'> = {
  key: 'perl',
  name: 'Perl',
  color: '#0298c3',
  aliases: ['pl'],
  extensions: ['pl', 'pm'],
  grammar: {
    vocabulary: {
      keywords: `and cmp continue die do else elsif eq eval exit for foreach ge goto gt if last le local lt my ne
        next no not or our package redo require return state sub undef unless until use wantarray while xor BEGIN
        END`,
      contextualKeywords: 'default given when',
    },
    rules: [
      HASH_COMMENT,
      // Documentation (POD).
      { triggers: '=', pattern: /(?<![^\n])=[a-z](?:\S|\s)*?(?:\n=cut|$)/y, type: 'comment' },
      VARIABLE,
      // Hashes, last indexes and punctuation variables: %name, $#list, $".
      { triggers: '%$', pattern: /%[a-z_]\w*|\$#\w*|\$["'`/@!&]/iy, type: 'plain' },
      createHeredocRule(/(<<~?['"]?)([A-Za-z_]\w{0,63}\b)/, 'perl'),
      createStringRule('"', { isMultiline: true, rules: [VARIABLE] }),
      createStringRule("'", { isMultiline: true }),
      createStringRule('`'),
      REGEX_LITERAL,
      { triggers: LETTERS, pattern: /\w+(?= *=>)/y, type: 'key' },
      // Quote-like operators: qw(a b), m{a}, q|a|, s/a/b/g.
      { ...createNestedRule('(', ')', 'string', [BACKSLASH_ESCAPE]), triggers: 'qm', pattern: /(?:q[qwrx]? ?|m)\(/y },
      { ...createNestedRule('[', ']', 'string', [BACKSLASH_ESCAPE]), triggers: 'qm', pattern: /(?:q[qwrx]? ?|m)\[/y },
      {
        ...createNestedRule('{', '}', 'string', [BACKSLASH_ESCAPE]),
        triggers: 'qms',
        pattern: /(?:q[qwrx]? ?|m|s)\{/y,
      },
      { triggers: 'qm', pattern: /(?:q[qwrx]?|m)([/|!#'"~])(?:\\[^]|[^])*?(?:\1[a-z]*|$)/y, type: 'string' },
      { triggers: 'sty', pattern: /(?:s|tr|y)([/|!#,~])(?:(?:\\[^]|[^])*?(?:\1|$)){2}[a-z]*/y, type: 'string' },
      { triggers: 's', pattern: /(sub +)(\w+)/y, type: ['keyword', 'function'] },
      // Built-in functions that are usually called without parentheses.
      {
        triggers: 'bcdgjkmops',
        pattern: /(?:bless|chomp|close|defined|grep|join|keys|map|open|printf?|push|say|shift|sort|split)\b/y,
        type: 'function',
      },
      NUMBER,
    ],
  },
  detection: {
    strong: [
      /^\s*use (?:strict|warnings|v?5[\d.]*|[\w:]+ qw)\b|^package [A-Z][\w:]*;/m,
      /\b(?:my|our) (?:[$@%]\w|\(\s*[$@])/,
      /^sub \w+\s*\{|=~ (?:s|m|tr)\/|^=(?:head1|pod)/m,
    ],
    weak: [/^\s*print .*;$/m, /\$_\b|@_\b/, /\$\w+(?:->)?\{/],
  },
};
