import type { LanguageDefinition } from '../types';

export const javascript: LanguageDefinition<'javascript'> = {
  key: 'javascript',
  name: 'JavaScript',
  color: '#f1e05a',
  aliases: ['js', 'node', 'nodejs', 'mjs', 'cjs'],
  extensions: ['js', 'mjs', 'cjs'],
};
