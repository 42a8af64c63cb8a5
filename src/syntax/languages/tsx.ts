import type { LanguageDefinition } from '../types';

export const tsx: LanguageDefinition<'tsx'> = {
  key: 'tsx',
  name: 'TSX',
  color: '#4fb3e8',
  aliases: ['typescriptreact'],
  extensions: ['tsx'],
};
