import type { LanguageDefinition } from '../types';

export const kotlin: LanguageDefinition<'kotlin'> = {
  key: 'kotlin',
  name: 'Kotlin',
  color: '#a97bff',
  aliases: ['kt', 'kts'],
  extensions: ['kt', 'kts'],
};
