import type { LanguageDefinition } from '../types';

export const jsx: LanguageDefinition<'jsx'> = {
  key: 'jsx',
  name: 'JSX',
  color: '#61dafb',
  aliases: ['javascriptreact', 'react'],
  extensions: ['jsx'],
};
