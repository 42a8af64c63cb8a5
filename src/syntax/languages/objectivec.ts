import { LOWERCASE_LETTERS } from '../characters';
import { C_KEYWORDS, C_RULES, C_TYPES } from '../rules/cFamily';
import { createStringRule } from '../rules/strings';
import type { LanguageDefinition } from '../types';
import { c } from './c';

export const objectivec: LanguageDefinition<'objectivec'> = {
  key: 'objectivec',
  name: 'Objective-C',
  color: '#438eff',
  aliases: ['objc', 'obj-c', 'objective-cpp', 'objective-c++'],
  extensions: ['m', 'mm'],
  grammar: {
    vocabulary: {
      keywords: `${C_KEYWORDS} __block __bridge __strong __weak in nil NO nonnull nullable self super YES`,
      types: `${C_TYPES} BOOL id IMP instancetype SEL`,
      pascalCaseCallType: 'function',
    },
    rules: [
      ...C_RULES,
      createStringRule('@"', { closer: '"' }),
      { triggers: '@', pattern: /(@property ?)(\()([\w, =]*)/y, type: ['keyword', 'punctuation', 'keyword'] },
      { triggers: '@', pattern: /@[a-z]+/y, type: 'keyword' },
      // A part of a selector, or a message without arguments.
      { triggers: LOWERCASE_LETTERS, pattern: /(?!default:)\w+(?=:)|(?<=[\w\])] )\w+(?=\])/y, type: 'function' },
    ],
  },
  detection: {
    base: c.detection,
    strong: [
      /^#import [<"]/m,
      /^@(?:interface|implementation|protocol|synthesize|end)\b|^@property ?\(/m,
      /^[-+] ?\(\w+ ?\**\) ?\w|\[\[\w+ alloc\]|\bNS[A-Z]\w+ ?\*|\bNSLog\(@/m,
    ],
  },
};
