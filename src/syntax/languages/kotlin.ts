import {
  ANNOTATION,
  BACKTICK_IDENTIFIER,
  BRACES,
  NESTED_BLOCK_COMMENT,
  NUMBER,
  SHEBANG,
  SLASH_COMMENT,
} from '../rules/common';
import { CHARACTER_LITERAL, createStringRule, DOLLAR_INTERPOLATIONS } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const kotlin: LanguageDefinition<'kotlin'> = {
  key: 'kotlin',
  name: 'Kotlin',
  color: '#a97bff',
  aliases: ['kt', 'kts'],
  extensions: ['kt', 'kts'],
  grammar: {
    vocabulary: {
      keywords: `abstract as break catch class companion const constructor continue do else enum false finally for
        fun if import in interface internal is lateinit null object override package private protected public return
        super suspend this throw true try typealias val var when while`,
      contextualKeywords: `actual annotation by crossinline data expect external final infix init inline inner
        noinline open operator out reified sealed tailrec value vararg where`,
    },
    rules: [
      SHEBANG,
      SLASH_COMMENT,
      NESTED_BLOCK_COMMENT,
      createStringRule('"""', { isRaw: true, isMultiline: true, rules: DOLLAR_INTERPOLATIONS }),
      createStringRule('"', { rules: DOLLAR_INTERPOLATIONS }),
      CHARACTER_LITERAL,
      BACKTICK_IDENTIFIER,
      NUMBER,
      ANNOTATION,
      BRACES,
    ],
  },
  detection: {
    strong: [
      /\bfun (?:<.*> )?[\w.<>]+\(/,
      /\b(?:data class|companion object|lateinit var)\b|\b(?:list|map|set|mutableList|mutableMap)Of[(<]|\bby (?:lazy|remember)\b/,
      /^import (?:kotlinx?|androidx?)\.[\w.*]+$/m,
    ],
    weak: [
      /\bval \w+/,
      /^(?:package|import) [a-z]\w*(?:\.[\w*]+)*$/m,
      /\bwhen (?:\(.*\) )?\{/,
      /\.(?:let|apply|also) \{|\bit\.\w/,
      /\bclass \w+(?:\(.*\))? : [A-Z]/,
    ],
  },
};
