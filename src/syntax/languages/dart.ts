import { ANNOTATION, BRACES, NESTED_BLOCK_COMMENT, NUMBER, SLASH_COMMENT } from '../rules/common';
import { createStringRule, DOLLAR_INTERPOLATIONS } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const dart: LanguageDefinition<'dart'> = {
  key: 'dart',
  name: 'Dart',
  color: '#00b4ab',
  aliases: ['flutter'],
  extensions: ['dart'],
  grammar: {
    vocabulary: {
      keywords: `abstract as assert async await break case catch class const continue covariant default do else enum
        export extends external factory false final finally for if implements import in is late new null operator
        required rethrow return static super switch sync this throw true try typedef var while with yield`,
      contextualKeywords: 'base deferred extension get hide interface library mixin of on part sealed set show when',
      types: 'bool double dynamic int num void',
    },
    identifierCharacters: '$',
    rules: [
      SLASH_COMMENT,
      NESTED_BLOCK_COMMENT,
      { triggers: 'r', pattern: /r(?:("""|''')(?:\S|\s)*?(?:\1|$)|"[^"\n]*"?|'[^'\n]*'?)/y, type: 'string' },
      createStringRule('"""', { isMultiline: true, rules: DOLLAR_INTERPOLATIONS }),
      createStringRule("'''", { isMultiline: true, rules: DOLLAR_INTERPOLATIONS }),
      createStringRule('"', { rules: DOLLAR_INTERPOLATIONS }),
      createStringRule("'", { rules: DOLLAR_INTERPOLATIONS }),
      NUMBER,
      ANNOTATION,
      BRACES,
    ],
  },
  detection: {
    strong: [
      /^(?:import|export|part|part of) ['"](?:dart:|package:|.*\.dart['"])/m,
      /@override\b|\bWidget build\(|\bextends State(?:less|ful)Widget\b|\brequired this\./,
      /\) async\*? \{|^\s*(?:late )?final \w+ = .*[;(]$/m,
    ],
    weak: [/^void main\(\)/m, /\bprint\(.*\);/, /\bFuture<\w/, /\(this\.\w+[,)]/],
  },
};
