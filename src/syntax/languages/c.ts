import type { LanguageDefinition } from '../types';

export const c: LanguageDefinition<'c'> = {
  key: 'c',
  name: 'C',
  color: '#a8b9cc',
  extensions: ['c', 'h'],
};
