import type { LanguageDefinition } from '../types';

export const css: LanguageDefinition<'css'> = {
  key: 'css',
  name: 'CSS',
  color: '#a371f7',
  aliases: ['postcss'],
  extensions: ['css', 'pcss'],
};
