import type { LanguageDefinition } from '../types';

export const typescript: LanguageDefinition<'typescript'> = {
  key: 'typescript',
  name: 'TypeScript',
  color: '#4c9be8',
  aliases: ['ts'],
  extensions: ['ts', 'mts', 'cts'],
};
