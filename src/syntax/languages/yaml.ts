import { DIGITS } from '../characters';
import { HASH_COMMENT } from '../rules/common';
import { createStringRule } from '../rules/strings';
import type { Grammar, LanguageDefinition, Rule } from '../types';

const SHARED_RULES: Rule[] = [
  HASH_COMMENT,
  { triggers: `"'`, pattern: /(?:"[^"\n]*"|'[^'\n]*')(?= *:)/y, type: 'key' },
  createStringRule('"', { isMultiline: true }),
  createStringRule("'", { isRaw: true, isMultiline: true }),
  // Anchors, aliases and tags.
  { triggers: '&*!', pattern: /[&*!][^\s,[\]{}]+/y, type: 'type' },
];

const flowCollection: Grammar = { rules: [] };
const FLOW_START: Rule = { triggers: '[{', pattern: /[[{]/y, type: 'punctuation', push: flowCollection };
flowCollection.rules.push(
  ...SHARED_RULES,
  FLOW_START,
  { triggers: ']}', pattern: /[\]}]/y, type: 'punctuation', pop: true },
  { triggers: ',:', pattern: /[,:]/y, type: 'punctuation' },
  { pattern: /[\w.-]+(?=:\s)/y, type: 'key' },
  { triggers: 'tfn', pattern: /(?:true|false|null)(?= *(?:[,\]}]|$))/my, type: 'keyword' },
  { triggers: `${DIGITS}-`, pattern: /-?\d+(?:\.\d+)?(?= *(?:[,\]}]|$))/my, type: 'number' },
  { pattern: /[^\s,[\]{}]+(?: +[^\s,[\]{}#]+)*/y, type: 'string' },
);

export const yaml: LanguageDefinition<'yaml'> = {
  key: 'yaml',
  name: 'YAML',
  color: '#f0625d',
  aliases: ['yml', 'dockercompose'],
  extensions: ['yaml', 'yml'],
  grammar: {
    rules: [
      ...SHARED_RULES,
      FLOW_START,
      { triggers: '-:?.', pattern: /(?:---|\.\.\.|[-:?])(?!\S)/y, type: 'punctuation' },
      // A block scalar holds the following lines that are indented as far as its first one.
      {
        triggers: '|>',
        pattern: /([|>][-+\d]{0,2})((?: *\r?\n)+( +)(?:\S.*)?(?:\r?\n(?:\3.*| *$))*)/my,
        type: ['punctuation', 'string'],
      },
      { precededBy: '\n-', pattern: /(?:[^\s:]|:(?=\S)| (?!#)){1,120}(?=:(?!\S))/y, type: 'key' },
      { triggers: 'tfnyoTFNYO~', pattern: /(?:true|false|null|yes|no|on|off|~)(?= +#| *$)/imy, type: 'keyword' },
      {
        triggers: `${DIGITS}-+`,
        pattern: /[-+]?(?:0[xo][\da-f]+|\d+(?:\.\d+)?(?:e[-+]?\d+)?)(?= +#| *$)/imy,
        type: 'number',
      },
      // A plain scalar runs to a comment or the end of the line, so a quote inside it opens no string.
      { pattern: /\S+(?: +[^\s#]\S*)*/y, type: 'string' },
    ],
  },
  detection: {
    strong: [
      /^(?!else|try|default)[\w.-]+:\n(?:\s*#.*\n)*(?: +[\w./-]+:(?: .*[^;,{\n])?$| *- \S)/m,
      /^---\n(?:- |[\w-]+:)|^apiVersion: |^\s*- (?:name|uses|run): /m,
    ],
    weak: [/^[\w-]+: .*[^;,{\n]$/m, /^ *[\w-]+: .*[^;,{\n]\n *[\w-]+:(?: .*[^;,{\n])?$/m, /^ *- [\w-]+: /m],
  },
};
