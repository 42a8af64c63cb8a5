import type { LanguageDefinition } from '../types';

export const scss: LanguageDefinition<'scss'> = {
  key: 'scss',
  name: 'SCSS',
  color: '#cf649a',
  aliases: ['sass', 'less'],
  extensions: ['scss', 'sass', 'less'],
};
