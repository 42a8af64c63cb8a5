import type { LanguageDefinition } from '../types';

export const html: LanguageDefinition<'html'> = {
  key: 'html',
  name: 'HTML',
  color: '#ec6a47',
  aliases: ['htm', 'xhtml', 'vue', 'vue-html', 'svelte'],
  extensions: ['html', 'htm', 'xhtml', 'vue', 'svelte'],
};
