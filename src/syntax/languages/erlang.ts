import type { LanguageDefinition } from '../types';

export const erlang: LanguageDefinition<'erlang'> = {
  key: 'erlang',
  name: 'Erlang',
  color: '#d962b9',
  aliases: ['erl'],
  extensions: ['erl', 'hrl', 'escript'],
  fileNames: ['rebar.config'],
};
