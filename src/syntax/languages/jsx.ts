import { JSX_DETECTION_PATTERN } from '../rules/ecmascript';
import type { LanguageDefinition } from '../types';
import { javascript } from './javascript';

export const jsx: LanguageDefinition<'jsx'> = {
  key: 'jsx',
  name: 'JSX',
  color: '#61dafb',
  aliases: ['javascriptreact', 'react'],
  extensions: ['jsx'],
  grammar: javascript.grammar,
  detection: { base: javascript.detection, strong: [JSX_DETECTION_PATTERN] },
};
