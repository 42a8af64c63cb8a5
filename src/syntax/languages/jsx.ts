import { JAVASCRIPT_GRAMMAR, JSX_DETECTION_PATTERN, JSX_ELEMENT } from '../rules/ecmascript';
import type { LanguageDefinition } from '../types';
import { javascript } from './javascript';

export const jsx: LanguageDefinition<'jsx'> = {
  key: 'jsx',
  name: 'JSX',
  color: '#61dafb',
  aliases: ['javascriptreact', 'react'],
  extensions: ['jsx'],
  grammar: { ...JAVASCRIPT_GRAMMAR, rules: [JSX_ELEMENT, ...JAVASCRIPT_GRAMMAR.rules] },
  detection: { base: javascript.detection, strong: [JSX_DETECTION_PATTERN] },
};
