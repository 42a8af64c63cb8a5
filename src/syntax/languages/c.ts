import { C_KEYWORDS, C_RULES, C_TYPES } from '../rules/cFamily';
import type { LanguageDefinition } from '../types';

export const c: LanguageDefinition<'c'> = {
  key: 'c',
  name: 'C',
  color: '#a8b9cc',
  extensions: ['c', 'h'],
  grammar: { vocabulary: { keywords: C_KEYWORDS, types: C_TYPES, pascalCaseCallType: 'function' }, rules: C_RULES },
  detection: {
    strong: [/^# *include *[<"]/m, /^# *(?:define|ifn?def|pragma) \w/m],
    weak: [
      /\b(?:f?printf|malloc|free|sizeof|memcpy|strlen|strcmp) ?\(/,
      /^(?:static |extern |const )*(?:void|int|char|double|unsigned|size_t)[ *\n]+\w+ ?\(/m,
      /\b(?:char|void|int|struct \w+) ?\*+ ?\w/,
      /\btypedef (?:struct|enum|unsigned)\b/,
      /[=(,] ?NULL\b|\b(?:size|u?int\d+)_t\b/,
    ],
  },
};
