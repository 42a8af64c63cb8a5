import type { Rule } from '../types';
import { createCodeRule, LINE_END } from './common';

interface StringOptions {
  /** Default: the opener. */
  closer?: string;
  /** A backslash is an ordinary character. */
  isRaw?: boolean;
  /** Otherwise an unterminated string ends with its line. */
  isMultiline?: boolean;
  /** Interpolations and other escapes. They are tried before the closer. */
  rules?: Rule[];
}

export const BACKSLASH_ESCAPE: Rule = { triggers: '\\', pattern: /\\(?:\r?\n|[ -~])?/y, type: 'string' };

export function createStringRule(opener: string, options: StringOptions = {}): Rule {
  const { closer = opener, isRaw, isMultiline, rules = [] } = options;
  const regionRules = rules.concat(
    { pattern: closer, type: 'string', pop: true },
    isRaw ? [] : BACKSLASH_ESCAPE,
    isMultiline ? [] : LINE_END,
  );
  return { pattern: opener, type: 'string', push: { textType: 'string', rules: regionRules } };
}

export const DOUBLE_QUOTED_STRING = createStringRule('"');
export const SINGLE_QUOTED_STRING = createStringRule("'");
export const TRIPLE_QUOTED_STRING = createStringRule('"""', { isMultiline: true });

/** Exactly one character or escape in quotes, so that a lifetime or a prime opens no string. */
export const CHARACTER_LITERAL: Rule = {
  triggers: "'",
  pattern: /'(?:[^'\\\n][\udc00-\udfff]?|\\.[\w{}]{0,9})'/y,
  type: 'string',
};

export const DOLLAR_VARIABLE: Rule = { triggers: '$', pattern: /\$[A-Za-z_]\w*/y, type: 'plain' };
export const DOLLAR_BRACE_INTERPOLATION = createCodeRule('${', '}');
export const DOLLAR_INTERPOLATIONS = [DOLLAR_BRACE_INTERPOLATION, DOLLAR_VARIABLE];
export const HASH_BRACE_INTERPOLATION = createCodeRule('#{', '}');

/** A slash starts a regular expression where an operand is expected; elsewhere it divides. */
export const REGEX_LITERAL: Rule = {
  triggers: '/',
  pattern:
    /(?<=^[ \t]*(?!\/ )|(?:[=(,:;!&|?{[~]|=>|\b(?:return|case|when|if|unless|split|and|or|not)) *)\/(?:[^\\/[\n]|\\.|\[(?:[^\\\]\n]|\\.)*\]?)+\/?[a-z]*/my,
  type: 'string',
};

// Groups 3 to 5: the delimiter's closing quote, the rest of that line, and the body through the delimiter.
const HEREDOC_REST = '([\'"]?)(.{0,160})(?=\\r?\\n)((?:\\S|\\s)*?(?:\\n[ \\t]*\\2(?!.)|$))';

/** `opener` has two groups: the operator with an opening quote, and the delimiter. The rest of its line is code. */
export function createHeredocRule(opener: RegExp, language: string): Rule {
  return {
    triggers: '<',
    pattern: new RegExp(opener.source + HEREDOC_REST, 'y'),
    type: ['string', 'string', 'string', { language }, 'string'],
  };
}
