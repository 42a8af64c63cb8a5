import type { LanguageDefinition } from '../types';

export const rust: LanguageDefinition<'rust'> = {
  key: 'rust',
  name: 'Rust',
  color: '#dea584',
  aliases: ['rs'],
  extensions: ['rs'],
};
