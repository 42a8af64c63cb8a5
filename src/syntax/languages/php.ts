import type { LanguageDefinition } from '../types';

export const php: LanguageDefinition<'php'> = {
  key: 'php',
  name: 'PHP',
  color: '#8892bf',
  aliases: ['php_laravel_blade', 'html+php'],
  extensions: ['php', 'phtml'],
};
