import type { LanguageDefinition } from '../types';

export const python: LanguageDefinition<'python'> = {
  key: 'python',
  name: 'Python',
  color: '#f2cc60',
  aliases: ['py', 'py3', 'python2', 'python3'],
  extensions: ['py', 'pyw', 'pyi'],
};
