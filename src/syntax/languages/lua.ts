import type { LanguageDefinition } from '../types';

export const lua: LanguageDefinition<'lua'> = {
  key: 'lua',
  name: 'Lua',
  color: '#7080f0',
  aliases: ['luau'],
  extensions: ['lua', 'luau'],
};
