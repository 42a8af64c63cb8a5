import type { LanguageDefinition } from '../types';

export const haskell: LanguageDefinition<'haskell'> = {
  key: 'haskell',
  name: 'Haskell',
  color: '#9a86d1',
  aliases: ['hs'],
  extensions: ['hs'],
};
