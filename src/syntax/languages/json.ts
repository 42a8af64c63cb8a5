import { DIGITS } from '../characters';
import { BLOCK_COMMENT, PLAIN_WORDS, SLASH_COMMENT } from '../rules/common';
import { DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const json: LanguageDefinition<'json'> = {
  key: 'json',
  name: 'JSON',
  color: '#cbcb41',
  aliases: ['jsonc', 'json5', 'jsonl'],
  extensions: ['json', 'jsonc', 'json5', 'jsonl', 'webmanifest', 'code-snippets'],
  fileNames: ['.babelrc', '.prettierrc'],
  grammar: {
    vocabulary: { ...PLAIN_WORDS, keywords: 'false null true' },
    rules: [
      { triggers: '"', pattern: /"[^"\\\n]*(?:\\.[^"\\\n]*)*"(?=[ \t]*:)/y, type: 'key' },
      DOUBLE_QUOTED_STRING,
      SINGLE_QUOTED_STRING,
      { triggers: `${DIGITS}-`, pattern: /-?\d[\w.+-]*/y, type: 'number' },
      SLASH_COMMENT,
      BLOCK_COMMENT,
    ],
  },
  detection: {
    // A string can hold code of another language, so a document counts twice. A fragment, or JSONC, counts once.
    strong: [
      /^[\s[]*\{\s*"[^"\n]*" ?:/,
      /^(?=\S)(?:[\s[{]|\/\/.*\n)*"[^"\n]*" ?:/,
      /^\s*\[[\s[]*(?:"[^"\n]*"|-?[\d.]+),/,
    ],
    weak: [/(?:^|[{,])\s*"[^"\n]+" ?: ?["{[\dtfn]/m],
  },
};
