import type { Grammar, Rule } from '../types';
import { createStringRule } from './strings';

export const MARKUP_COMMENT: Rule = { triggers: '<', pattern: /<!--(?:\S|\s)*?(?:-->|$)/y, type: 'comment' };

/** The opening tag is scanned as XML, because as HTML it would match these rules again. */
export const SCRIPT_AND_STYLE_ELEMENTS: Rule[] = [
  {
    triggers: '<',
    pattern: /(<script(?:\s[^<>]*)?>)((?:\S|\s)*?)(?=<\/script|$)/iy,
    type: [{ language: 'xml' }, { language: 'javascript' }],
  },
  {
    triggers: '<',
    pattern: /(<style(?:\s[^<>]*)?>)((?:\S|\s)*?)(?=<\/style|$)/iy,
    type: [{ language: 'xml' }, { language: 'css' }],
  },
];

/** `templateRules` apply in text, in tags and in attribute values, as `<?php` does. */
export function createMarkupRules(templateRules: Rule[] = []): Rule[] {
  const attributes: Grammar = {
    textType: 'function',
    rules: [
      ...templateRules,
      { triggers: '/?>', pattern: /[/?]?>/y, type: 'punctuation', pop: true },
      // An unclosed tag ends at the next one.
      { triggers: '<', pattern: /(?=<)/y, type: 'plain', pop: true },
      { triggers: '=', pattern: /(=)([^\s"'<>]+)/y, type: ['punctuation', 'string'] },
      { pattern: '=', type: 'punctuation' },
      createStringRule('"', { isRaw: true, isMultiline: true, rules: templateRules }),
      createStringRule("'", { isRaw: true, isMultiline: true, rules: templateRules }),
    ],
  };
  return [
    ...templateRules,
    {
      triggers: '<',
      pattern: /(<[/?!]?)([A-Za-z_\u00c0-\uffff][\w.:\u00c0-\uffff-]*)/y,
      type: ['punctuation', 'key'],
      push: attributes,
    },
    MARKUP_COMMENT,
    { triggers: '<', pattern: /<!\[CDATA\[(?:\S|\s)*?(?:\]\]>|$)/y, type: 'string' },
    { triggers: '&', pattern: /&#?\w+;/y, type: 'type' },
  ];
}
