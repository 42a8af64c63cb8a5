import type { LanguageDefinition } from '../types';

export const plaintext: LanguageDefinition<'plaintext'> = {
  key: 'plaintext',
  name: 'Plain text',
  color: '#8b949e',
  aliases: ['text', 'txt', 'plain', 'plain_text'],
  extensions: ['txt', 'text'],
  grammar: { rules: [] },
  detection: { strong: [] },
};
