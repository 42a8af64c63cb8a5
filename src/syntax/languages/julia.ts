import type { LanguageDefinition } from '../types';

export const julia: LanguageDefinition<'julia'> = {
  key: 'julia',
  name: 'Julia',
  color: '#a270ba',
  aliases: ['jl'],
  extensions: ['jl'],
};
