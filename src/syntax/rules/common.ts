import { DIGITS, LOWERCASE_LETTERS } from '../characters';
import type { Grammar, Rule, TokenType, Vocabulary } from '../types';

/** For languages in which neither a capital letter nor a parenthesis says what a word is. */
export const PLAIN_WORDS: Vocabulary = { callType: 'plain', pascalCaseType: 'plain' };

export const LINE_END: Rule = { pattern: '\n', type: 'plain', pop: true };

export const SLASH_COMMENT: Rule = { triggers: '/', pattern: /\/\/.*/y, type: 'comment' };
export const BLOCK_COMMENT: Rule = { triggers: '/', pattern: /\/\*[^*]*(?:\*(?!\/)[^*]*)*(?:\*\/)?/y, type: 'comment' };
export const NESTED_BLOCK_COMMENT = createNestedRule('/*', '*/', 'comment');
export const HASH_COMMENT: Rule = { triggers: '#', pattern: /#.*/y, type: 'comment' };
/** A "#" that follows other text directly, as in a URL, starts no comment. */
export const SPACED_HASH_COMMENT: Rule = { triggers: '#', pattern: /(?<![^\s;])#.*/y, type: 'comment' };
export const DASH_COMMENT: Rule = { triggers: '-', pattern: /--.*/y, type: 'comment' };
export const SHEBANG: Rule = { triggers: '#', pattern: /^#!.*/y, type: 'comment' };

/** Decimal, hexadecimal or binary, with separators, an exponent and a suffix. `1..2` is two numbers. */
export const NUMBER: Rule = {
  triggers: `${DIGITS}.`,
  pattern: /(?:\d[\d_]*(?:\.\d[\d_]*)?|(?<![\w.)\]])\.\d+)(?:[eE][-+]\d)?\w*/y,
  type: 'number',
};

export const ANNOTATION: Rule = { triggers: '@', pattern: /@[A-Za-z_][\w.]*/y, type: 'function' };

export const BACKTICK_IDENTIFIER: Rule = { triggers: '`', pattern: /`[^`\n]+`/y, type: 'plain' };

/** `:name`, but not the end of `Module::name` or `1:count`. */
export const SYMBOL: Rule = { triggers: ':', pattern: /(?<![\w:)\]<]):[A-Za-z_]\w*[?!]?/y, type: 'key' };
/** The name in `name: value`. */
export const SYMBOL_KEY: Rule = { triggers: LOWERCASE_LETTERS, pattern: /\w+[?!]?(?=:\s)/y, type: 'key' };

/** A language with interpolation lists the brackets that end it, so that an inner pair does not end it early. */
export const BRACES = createCodeRule('{', '}');
export const PARENTHESES = createCodeRule('(', ')');

/** A region of ordinary code between two delimiters, such as an interpolation in a string. */
export function createCodeRule(opener: string, closer: string, type: TokenType = 'punctuation'): Rule {
  return { pattern: opener, type, push: { extendsRoot: true, rules: [{ pattern: closer, type, pop: true }] } };
}

/** A region of one type in which every `opener` needs its own `closer`. */
export function createNestedRule(opener: string, closer: string, type: TokenType, innerRules: Rule[] = []): Rule {
  const region: Grammar = { textType: type, rules: [...innerRules, { pattern: closer, type, pop: true }] };
  const rule: Rule = { pattern: opener, type, push: region };
  region.rules.push(rule);
  return rule;
}
