import type { Grammar, Rule, Vocabulary } from '../types';
import { ANNOTATION, BLOCK_COMMENT, BRACES, NUMBER, SHEBANG, SLASH_COMMENT } from './common';
import {
  createStringRule,
  DOLLAR_BRACE_INTERPOLATION,
  DOUBLE_QUOTED_STRING,
  REGEX_LITERAL,
  SINGLE_QUOTED_STRING,
} from './strings';

const KEYWORDS = `async await break case catch class const constructor continue debugger default delete do else
  export extends false finally for function if import in Infinity instanceof let NaN new null return static super
  switch this throw true try typeof undefined var void while with yield`;
const CONTEXTUAL_KEYWORDS = 'as from get of set using';

const TYPESCRIPT_VOCABULARY: Vocabulary = {
  keywords: `${KEYWORDS} enum implements interface keyof private protected public`,
  contextualKeywords: `${CONTEXTUAL_KEYWORDS} abstract accessor asserts declare infer is module namespace override
    readonly satisfies type`,
  types: 'any bigint boolean never number object string symbol unknown',
};

export const JAVASCRIPT_GRAMMAR: Grammar = {
  vocabulary: { keywords: KEYWORDS, contextualKeywords: CONTEXTUAL_KEYWORDS },
  identifierCharacters: '$',
  rules: [
    SHEBANG,
    SLASH_COMMENT,
    BLOCK_COMMENT,
    REGEX_LITERAL,
    DOUBLE_QUOTED_STRING,
    SINGLE_QUOTED_STRING,
    createStringRule('`', { isMultiline: true, rules: [DOLLAR_BRACE_INTERPOLATION] }),
    NUMBER,
    ANNOTATION,
    BRACES,
    // A property with the name of a keyword.
    { triggers: 'cd', pattern: /(?<=[{,]\s*)(?:class|default|delete)(?=:)/y, type: 'plain' },
  ],
};

export const TYPESCRIPT_GRAMMAR: Grammar = {
  ...JAVASCRIPT_GRAMMAR,
  vocabulary: TYPESCRIPT_VOCABULARY,
};

const elementChildren: Grammar = {
  rules: [
    BRACES,
    { triggers: '<', pattern: /(<\/)([\w.:-]*)(>?)/y, type: ['punctuation', 'key', 'punctuation'], pop: true },
  ],
};

const ELEMENT_START: Rule = {
  triggers: '<',
  pattern: /(<)([A-Za-z][\w.:-]*|(?=>))/y,
  type: ['punctuation', 'key'],
  push: {
    textType: 'function',
    rules: [
      { pattern: '/>', type: 'punctuation', pop: true },
      { pattern: '>', type: 'punctuation', pop: true, push: elementChildren },
      { pattern: '=', type: 'punctuation' },
      // Type arguments: <List<Item> />.
      { triggers: '<', pattern: /(<)([^<>\n]*)(>)/y, type: ['punctuation', 'type', 'punctuation'] },
      createStringRule('"', { isRaw: true, isMultiline: true }),
      createStringRule("'", { isRaw: true, isMultiline: true }),
      SLASH_COMMENT,
      BLOCK_COMMENT,
      BRACES,
    ],
  },
};
elementChildren.rules.push(ELEMENT_START);

/** In code, "<" starts an element only where an operand is expected, and not as in `<T,>` or `<T extends U>`. */
export const JSX_ELEMENT: Rule = {
  ...ELEMENT_START,
  pattern:
    /(?<=(?:^|[=(,:;&|?{[]|=>|\b(?:return|default|yield))[ \t]*)(<)(?!\w+(?:,| extends )|[A-Z]>\()([A-Za-z][\w.:-]*|(?=>))/my,
};

export const JSX_DETECTION_PATTERN =
  /\bclassName=["{]|<[A-Za-z][^<>]* \w+=\{|(?:return|=>) \(?\s*<[A-Za-z>]|<[A-Z]\w* \/>[,)]/;
