import type { LanguageDefinition } from '../types';

export const go: LanguageDefinition<'go'> = {
  key: 'go',
  name: 'Go',
  color: '#00add8',
  aliases: ['golang'],
  extensions: ['go'],
};
