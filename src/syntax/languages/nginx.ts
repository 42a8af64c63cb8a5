import { DIGITS, LETTERS } from '../characters';
import { HASH_COMMENT, PLAIN_WORDS, SPACED_HASH_COMMENT } from '../rules/common';
import { createStringRule } from '../rules/strings';
import type { Grammar, LanguageDefinition, Rule } from '../types';

const VARIABLE: Rule = { triggers: '$', pattern: /\$(?:\w+|\{\w+\})/y, type: 'type' };

const ARGUMENTS: Grammar = {
  vocabulary: { ...PLAIN_WORDS, keywords: 'off on' },
  identifierCharacters: '-+./:@#*\\',
  rules: [
    { triggers: ';{}', pattern: /[;{}]/y, type: 'punctuation', pop: true },
    SPACED_HASH_COMMENT,
    createStringRule('"', { isMultiline: true }),
    createStringRule("'", { isMultiline: true }),
    VARIABLE,
    { triggers: '~', pattern: /(~\*? +)([^\s"';]+)/y, type: ['punctuation', 'string'] },
    { triggers: '^', pattern: /\^[^\s;~]+/y, type: 'string' },
    { triggers: DIGITS, pattern: /[\d.]+[a-z]{0,2}(?![^\s;])/iy, type: 'number' },
  ],
};

export const nginx: LanguageDefinition<'nginx'> = {
  key: 'nginx',
  name: 'Nginx',
  color: '#20b050',
  aliases: ['nginxconf'],
  extensions: ['nginx', 'nginxconf', 'vhost'],
  fileNames: ['nginx.conf'],
  // The root is the position of a directive's name.
  grammar: {
    rules: [
      HASH_COMMENT,
      { triggers: LETTERS, pattern: /\w+(?![^\s;{(])/y, type: 'keyword', push: ARGUMENTS },
      { pattern: /(?=\S)/y, type: 'plain', push: ARGUMENTS },
    ],
  },
  detection: {
    strong: [
      /^\s*(?:location [~=/^@].*|upstream [\w.-]+ ?)\{/m,
      /^\s*(?:listen|server_name|proxy_\w+|worker_\w+|try_files|fastcgi_\w+|ssl_\w+|add_header|access_log|error_log|gzip\w*)\s+[^=\s].*;/m,
    ],
    weak: [/^\s*(?:server|http|events) ?\{/m, /^\s*\w+ +(?:on|off);/m],
  },
};
