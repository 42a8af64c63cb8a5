import type { LanguageDefinition } from '../types';

export const elixir: LanguageDefinition<'elixir'> = {
  key: 'elixir',
  name: 'Elixir',
  color: '#b08ad0',
  aliases: ['ex', 'exs'],
  extensions: ['ex', 'exs'],
};
