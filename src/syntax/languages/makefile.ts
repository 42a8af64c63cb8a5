import { HASH_COMMENT, LINE_END, PLAIN_WORDS } from '../rules/common';
import { BACKSLASH_ESCAPE } from '../rules/strings';
import type { Grammar, LanguageDefinition, Rule } from '../types';

const VARIABLES: Rule[] = [
  { triggers: '$', pattern: /(\$[({])([\w.-]+)/y, type: ['punctuation', 'function'] },
  { triggers: '$', pattern: /\$[@<^?*+%$\w]/y, type: 'type' },
];

const LINE_REST: Grammar = {
  vocabulary: PLAIN_WORDS,
  identifierCharacters: `-./%*"'`,
  rules: [LINE_END, { ...BACKSLASH_ESCAPE, type: 'plain' }, HASH_COMMENT, ...VARIABLES],
};

export const makefile: LanguageDefinition<'makefile'> = {
  key: 'makefile',
  name: 'Makefile',
  color: '#6aa84f',
  aliases: ['make', 'mk', 'mf', 'bsdmake'],
  extensions: ['mk', 'mak', 'make'],
  fileNames: ['makefile', 'gnumakefile'],
  // The root is the start of a line.
  grammar: {
    rules: [
      HASH_COMMENT,
      // A recipe, with its continuation lines. An indented assignment belongs to a conditional instead.
      {
        triggers: '\t',
        pattern: /^(\t[@+-]*)(?![ \t]*\w+(?: ?[:+?]| )=)((?:\\\r?\n|.)*)/my,
        type: ['punctuation', { language: 'bash' }],
      },
      { triggers: 'eou', pattern: /(?:else|export|override|unexport)(?!\S)/y, type: 'keyword' },
      {
        triggers: '-deisv',
        pattern: /(?:[-s]?include|ifn?eq|ifn?def|endif|define|endef|vpath)(?![^\s(])/y,
        type: 'keyword',
        push: LINE_REST,
      },
      { pattern: /[\w.-]+(?=[ \t]*[:+?!]{0,2}=)/y, type: 'key', push: LINE_REST },
      { triggers: '.', pattern: /\.[A-Z_]+(?= *:)/y, type: 'keyword', push: LINE_REST },
      { pattern: /[^:=#\n]+(?=:(?!=))/y, type: 'type', push: LINE_REST },
      { pattern: /(?=\S)/y, type: 'plain', push: LINE_REST },
    ],
  },
  detection: {
    strong: [
      /^\.(?:PHONY|DEFAULT_GOAL|SUFFIXES) ?:/m,
      /^(?!else|try|finally|except|default|public|private)[\w./%$()-]+ ?:(?: [^\n{;]*)?\n\t\S/m,
      /\$\((?:shell|wildcard|patsubst|MAKE|CC|CXX|CFLAGS)\b/,
      /^ifn?(?:eq|def) |^[A-Z_]+\s*[?:+]=(?!["(])/m,
    ],
    weak: [/^[\w-]+ +:= /m, /^\t@/m, /\$\([A-Z_]+\)/, /\$[@<^]/, /^(?:all|clean|install):/m, /^[A-Z_]+ += /m],
  },
};
