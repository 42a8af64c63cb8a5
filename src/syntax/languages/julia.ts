import {
  ANNOTATION,
  createCodeRule,
  createNestedRule,
  HASH_COMMENT,
  NUMBER,
  PARENTHESES,
  SYMBOL,
} from '../rules/common';
import { CHARACTER_LITERAL, createStringRule, DOLLAR_VARIABLE } from '../rules/strings';
import type { LanguageDefinition } from '../types';

const INTERPOLATED = { isMultiline: true, rules: [createCodeRule('$(', ')'), DOLLAR_VARIABLE] };

export const julia: LanguageDefinition<'julia'> = {
  key: 'julia',
  name: 'Julia',
  color: '#a270ba',
  aliases: ['jl'],
  extensions: ['jl'],
  grammar: {
    vocabulary: {
      keywords: `baremodule begin break catch const continue do else elseif end export false finally for function
        global if import in isa let local macro missing module nothing quote return struct true try using where
        while`,
      contextualKeywords: 'abstract as mutable primitive type',
    },
    identifierCharacters: '!',
    rules: [
      createNestedRule('#=', '=#', 'comment'),
      HASH_COMMENT,
      createStringRule('r"', { closer: '"' }),
      createStringRule('raw"', { closer: '"' }),
      createStringRule('"""', INTERPOLATED),
      createStringRule('"', INTERPOLATED),
      createStringRule('`'),
      // After an operand, an apostrophe transposes it.
      { triggers: "'", pattern: /(?<=[\w)\]])'+/y, type: 'punctuation' },
      CHARACTER_LITERAL,
      SYMBOL,
      NUMBER,
      ANNOTATION,
      PARENTHESES,
    ],
  },
  detection: {
    strong: [
      /^using [A-Za-z][\w., :]*$/m,
      /\w::(?:Int|Float|Abstract|Vector|Matrix|Array|String|Bool|Any|Real|Symbol|T\b)\w*(?:[,){]|$)/m,
      /^mutable struct |^abstract type |\b(?:push|append|sort)!\(|^\s*@(?:time|testset|inbounds|show) /m,
    ],
    weak: [
      /^\s*function [\w!]+\(.*\)$/m,
      /^\s*end$/m,
      /\bprintln\(.*\)$/m,
      /\bfor \w+ (?:in|=) \w+:\w/,
      /^(?:export|import) \w+(?:, \w+)*$/m,
      / \.[*+^=/] |\bnothing\b/,
    ],
  },
};
