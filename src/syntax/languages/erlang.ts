import { DIGITS } from '../characters';
import { NUMBER, SHEBANG } from '../rules/common';
import { createStringRule, TRIPLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const erlang: LanguageDefinition<'erlang'> = {
  key: 'erlang',
  name: 'Erlang',
  color: '#d962b9',
  aliases: ['erl', 'escript'],
  extensions: ['erl', 'hrl', 'escript'],
  fileNames: ['rebar.config'],
  grammar: {
    vocabulary: {
      keywords: `after and andalso band begin bnot bor bsl bsr bxor case catch div end false fun if maybe not of or
        orelse receive rem true try when xor`,
      // A capital letter starts a variable.
      pascalCaseType: 'plain',
    },
    identifierCharacters: '@',
    rules: [
      SHEBANG,
      { triggers: '%', pattern: /%.*/y, type: 'comment' },
      TRIPLE_QUOTED_STRING,
      createStringRule('"', { isMultiline: true }),
      { triggers: "'", pattern: /'(?:[^'\\\n]|\\.)*'?/y, type: 'key' },
      { triggers: '$', pattern: /\$\\?[ -~]/y, type: 'string' },
      { triggers: '-', pattern: /^-[a-z_]+/my, type: 'keyword' },
      { triggers: '?#', pattern: /[?#]\w+/y, type: 'type' },
      { triggers: DIGITS, pattern: /\d+#\w+/y, type: 'number' },
      NUMBER,
    ],
  },
  detection: {
    strong: [
      /^-(?:module|export|record|define|include|include_lib|behaviou?r|compile) ?\(|^-spec /m,
      /^[a-z]\w*\(.*\)(?: when .*)? ?->/m,
      /\b(?:io|lists|maps|erlang|gen_server):\w+\(/,
    ],
    weak: [/[)}\]]\.$|\bend\.$/m, /^%%/m, /^\{[a-z_]+,/m],
  },
};
