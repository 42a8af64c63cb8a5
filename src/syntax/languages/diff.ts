import type { LanguageDefinition } from '../types';

export const diff: LanguageDefinition<'diff'> = {
  key: 'diff',
  name: 'Diff',
  color: '#88dddd',
  aliases: ['patch', 'udiff'],
  extensions: ['diff', 'patch'],
};
