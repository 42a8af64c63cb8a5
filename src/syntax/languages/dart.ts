import type { LanguageDefinition } from '../types';

export const dart: LanguageDefinition<'dart'> = {
  key: 'dart',
  name: 'Dart',
  color: '#00b4ab',
  aliases: ['flutter'],
  extensions: ['dart'],
};
