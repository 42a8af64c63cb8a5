import { ANNOTATION, BLOCK_COMMENT, NUMBER, SLASH_COMMENT } from '../rules/common';
import { CHARACTER_LITERAL, DOUBLE_QUOTED_STRING, TRIPLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const java: LanguageDefinition<'java'> = {
  key: 'java',
  name: 'Java',
  color: '#d08b2c',
  extensions: ['java'],
  grammar: {
    vocabulary: {
      keywords: `abstract assert break case catch class continue default do else enum extends false final finally
        for if implements import instanceof interface native new null package private protected public return static
        strictfp super switch synchronized this throw throws transient true try volatile while`,
      contextualKeywords: 'permits record sealed var when yield',
      types: 'boolean byte char double float int long short void',
    },
    identifierCharacters: '$',
    rules: [
      SLASH_COMMENT,
      BLOCK_COMMENT,
      TRIPLE_QUOTED_STRING,
      DOUBLE_QUOTED_STRING,
      CHARACTER_LITERAL,
      NUMBER,
      ANNOTATION,
    ],
  },
  detection: {
    strong: [
      /^package [a-z]\w*\.[\w.]+;|^import (?:static )?[a-z]+\.[\w.*]+;/m,
      /\bSystem\.(?:out|err)\.print|@Override\b|\) throws [A-Z]|\bCollectors\./,
      /\b(?:public|private|protected) (?:static |final )*(?:void|boolean|int|String|[A-Z]\w*<.*>) [a-z]\w*(?:\(|;| =)/,
    ],
    weak: [
      /^package [a-z]\w*;/m,
      /\bpublic (?:final |abstract )?(?:class|interface|enum|record) .*\{/,
      /\b[A-Z]\w*(?:<.*>)? \w+ = .*;$/m,
      /\bnew \w+<>\(|\.stream\(\)/,
      /\bString(?:\[\])? \w/,
    ],
  },
};
