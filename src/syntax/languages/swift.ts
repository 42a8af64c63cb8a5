import type { LanguageDefinition } from '../types';

export const swift: LanguageDefinition<'swift'> = {
  key: 'swift',
  name: 'Swift',
  color: '#f05138',
  aliases: ['swiftui'],
  extensions: ['swift'],
};
