import { JSX_DETECTION_PATTERN, JSX_ELEMENT, TYPESCRIPT_GRAMMAR } from '../rules/ecmascript';
import type { LanguageDefinition } from '../types';
import { typescript } from './typescript';

export const tsx: LanguageDefinition<'tsx'> = {
  key: 'tsx',
  name: 'TSX',
  color: '#4fb3e8',
  aliases: ['typescriptreact'],
  extensions: ['tsx'],
  grammar: { ...TYPESCRIPT_GRAMMAR, rules: [JSX_ELEMENT, ...TYPESCRIPT_GRAMMAR.rules] },
  detection: { base: typescript.detection, strong: [JSX_DETECTION_PATTERN] },
};
