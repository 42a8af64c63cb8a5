import { createMarkupRules, SCRIPT_AND_STYLE_ELEMENTS } from '../rules/markup';
import type { LanguageDefinition } from '../types';
import { xml } from './xml';

export const html: LanguageDefinition<'html'> = {
  key: 'html',
  name: 'HTML',
  color: '#ec6a47',
  aliases: ['htm', 'xhtml', 'vue', 'vue-html', 'svelte'],
  extensions: ['html', 'htm', 'xhtml', 'vue', 'svelte'],
  grammar: { rules: [...SCRIPT_AND_STYLE_ELEMENTS, ...createMarkupRules()] },
  detection: {
    base: xml.detection,
    strong: [
      /<!doctype html|<html[\s>]|^<(?:link rel=|iframe |select[ >])/i,
      /^\s*(?:<[^]*)?<(?:head|body|div|span|p|a|ul|li|h[1-6]|table|form|input|button|label|img|script|style|meta|nav|section|header|main|video|template)[\s>]/,
    ],
  },
};
