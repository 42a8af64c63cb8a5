import { DIGITS, LETTERS } from '../characters';
import { HASH_COMMENT, PLAIN_WORDS } from '../rules/common';
import { createStringRule, DOUBLE_QUOTED_STRING, TRIPLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const toml: LanguageDefinition<'toml'> = {
  key: 'toml',
  name: 'TOML',
  color: '#c9744f',
  extensions: ['toml'],
  fileNames: ['cargo.lock', 'pipfile'],
  grammar: {
    vocabulary: { ...PLAIN_WORDS, keywords: 'false inf nan true' },
    identifierCharacters: '-',
    rules: [
      HASH_COMMENT,
      { triggers: '[', precededBy: '\n', pattern: /\[\[?[A-Za-z_][^\]\n]*\]\]?(?=[ \t]*(?:#|$))/my, type: 'type' },
      {
        triggers: `${LETTERS}${DIGITS}"'`,
        precededBy: '\n{,',
        pattern: /(?:[\w.-]|"[^"\n]*"|'[^'\n]*'){1,120}(?=[ \t]*=)/y,
        type: 'key',
      },
      TRIPLE_QUOTED_STRING,
      createStringRule("'''", { isRaw: true, isMultiline: true }),
      DOUBLE_QUOTED_STRING,
      createStringRule("'", { isRaw: true }),
      // Numbers, dates and times.
      { triggers: `${DIGITS}+-`, pattern: /[+-]?\d[\w.:+-]*/y, type: 'number' },
    ],
  },
  detection: {
    strong: [/^\[\[?[\w."-]+\]\]?\n(?:[^[\n].*\n){0,20}\s*(?:[\w.-]+|"[^"\n]+") += ["'[{]/m],
    weak: [/^\[\[[\w.-]+\]\]$/m, /^[\w-]+ = ["[].*\n[\w-]+ = ["[{]/m],
  },
};
