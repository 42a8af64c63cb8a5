import { UPPERCASE_LETTERS } from '../characters';
import { BLOCK_COMMENT, NUMBER, SLASH_COMMENT } from '../rules/common';
import { CHARACTER_LITERAL, createStringRule, DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const go: LanguageDefinition<'go'> = {
  key: 'go',
  name: 'Go',
  color: '#00add8',
  aliases: ['golang'],
  extensions: ['go'],
  grammar: {
    vocabulary: {
      keywords: `break case chan const continue default defer else fallthrough false for func go goto if import
        interface iota map nil package range return select struct switch true type var`,
      types: `any bool byte comparable complex64 complex128 error float32 float64 int int8 int16 int32 int64 rune
        string uint uint8 uint16 uint32 uint64 uintptr`,
      pascalCaseCallType: 'function',
    },
    rules: [
      SLASH_COMMENT,
      BLOCK_COMMENT,
      DOUBLE_QUOTED_STRING,
      createStringRule('`', { isRaw: true, isMultiline: true }),
      CHARACTER_LITERAL,
      NUMBER,
      // An exported field, in a struct's declaration or literal, is not a type.
      { triggers: UPPERCASE_LETTERS, precededBy: '\n{,', pattern: /\w+(?=:| +[\w*[])/y, type: 'plain' },
      { triggers: 'f', pattern: /(func +)(\w+)/y, type: ['keyword', 'function'] },
    ],
  },
  detection: {
    strong: [
      /^package \w+\n(?:\/\/.*\n)*(?:import [("]|func|type|var|const)|^import \($/m,
      /^func (?:\(\w+ \*?\w+\) \w|\w+\(\w+(?:, \w+)* [\w*[\].]+[,)]|main\(\))/m,
      /\berr [!=]= nil\b|\bfmt\.[A-Z]|\bgo func\(|:= (?:range |make\()/,
      /^type \w+ (?:struct|interface) \{/m,
    ],
    weak: [/^package [a-z]\w*$/m, /[a-z] := /, /\bfunc[ (]/, /^\s*defer \w+[.(]/m, /\b[a-z]+\.[A-Z]\w+\(.*[^;]$/m],
  },
};
