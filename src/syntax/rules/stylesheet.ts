import { DIGITS, LETTERS } from '../characters';
import type { Grammar, Rule } from '../types';
import { BLOCK_COMMENT, PLAIN_WORDS } from './common';
import { DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING } from './strings';

const DIMENSION: Rule = { triggers: `${DIGITS}.-+`, pattern: /[-+]?(?:\d+(?:\.\d+)?|\.\d+)(?:%|\w*)/y, type: 'number' };

/** `dialectRules` apply in selectors and in values. `atRuleKeywords` apply after an at-rule's name. */
export function createStylesheetGrammar(dialectRules: Rule[] = [], atRuleKeywords = ''): Grammar {
  const sharedRules = [...dialectRules, BLOCK_COMMENT, DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING, DIMENSION];
  const value: Grammar = {
    vocabulary: { pascalCaseType: 'plain' },
    identifierCharacters: '-',
    rules: [
      ...sharedRules,
      { triggers: ';{}', pattern: /[;{}]/y, type: 'punctuation', pop: true },
      { triggers: '#', pattern: /#[\da-f]+/iy, type: 'number' },
      { triggers: '!', pattern: /! ?[a-z]+/y, type: 'keyword' },
      // An unquoted URL can hold "//" and ";".
      { triggers: 'u', pattern: /(url)(\()([^\s"'()$]+)/y, type: ['function', 'punctuation', 'plain'] },
    ],
  };
  const atRulePrelude: Grammar = { ...value, vocabulary: { keywords: `and not only or ${atRuleKeywords}` } };

  return {
    vocabulary: PLAIN_WORDS,
    identifierCharacters: '-',
    rules: [
      // In `a:hover {` no space follows the colon, and no ";" or "}" ends the line.
      {
        triggers: `${LETTERS}-$`,
        pattern: /\$?[\w-]{1,80}(?= ?:(?:\s|[^;{}\n]{1,120}[;}]))/y,
        type: 'key',
        push: value,
      },
      ...sharedRules,
      { triggers: '@', pattern: /@[\w-]+/y, type: 'keyword', push: atRulePrelude },
      { triggers: '.#:%', pattern: /(?:[.#%]|::?)[\w-]+/y, type: 'function' },
      { triggers: LETTERS, pattern: /[\w-]+/y, type: 'type' },
    ],
  };
}
