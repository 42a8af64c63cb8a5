import { BACKTICK_IDENTIFIER, HASH_COMMENT, NUMBER } from '../rules/common';
import { createStringRule } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const r: LanguageDefinition<'r'> = {
  key: 'r',
  name: 'R',
  color: '#198ce7',
  aliases: ['rscript', 'splus'],
  extensions: ['r'],
  fileNames: ['.rprofile'],
  grammar: {
    vocabulary: {
      keywords: `break else FALSE for function if in Inf library NA NaN next NULL repeat require return source stop
        switch TRUE try tryCatch while`,
      pascalCaseType: 'plain',
      pascalCaseCallType: 'function',
    },
    identifierCharacters: '.',
    rules: [
      HASH_COMMENT,
      { triggers: 'rR', pattern: /[rR](["'])(-{0,16})[([{](?:\S|\s)*?(?:[)\]}]\2\1|$)/y, type: 'string' },
      createStringRule('"', { isMultiline: true }),
      createStringRule("'", { isMultiline: true }),
      BACKTICK_IDENTIFIER,
      { triggers: '%', pattern: /%[^%\s]*%/y, type: 'keyword' },
      NUMBER,
    ],
  },
  detection: {
    strong: [
      /<- ?(?:function ?|c|list|data\.frame|read[._]\w+)\(/,
      /^\s*library\(|\binstall\.packages\(|%>%|%in%|\bggplot\(/m,
    ],
    weak: [
      /^\s*[\w.$]+ <- /m,
      /<- [\w.]+\(/,
      /\b(?:c|paste0?|[sl]apply|nrow|(?:is|as)\.\w+)\(/,
      /[=] ?(?:TRUE|FALSE)\b/,
      /[a-z]\$[a-z]/,
    ],
  },
};
