import type { LanguageDefinition } from '../types';

export const markdown: LanguageDefinition<'markdown'> = {
  key: 'markdown',
  name: 'Markdown',
  color: '#519aba',
  aliases: ['md', 'mdx', 'gfm'],
  extensions: ['md', 'markdown', 'mdx'],
};
