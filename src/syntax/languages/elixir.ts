import { BRACES, HASH_COMMENT, NUMBER, SYMBOL, SYMBOL_KEY } from '../rules/common';
import { createStringRule, HASH_BRACE_INTERPOLATION, SINGLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

const INTERPOLATED = { isMultiline: true, rules: [HASH_BRACE_INTERPOLATION] };

export const elixir: LanguageDefinition<'elixir'> = {
  key: 'elixir',
  name: 'Elixir',
  color: '#b08ad0',
  aliases: ['ex', 'exs'],
  extensions: ['ex', 'exs'],
  grammar: {
    vocabulary: {
      keywords: `after alias and case catch cond def defdelegate defexception defguard defguardp defimpl defmacro
        defmacrop defmodule defoverridable defp defprotocol defstruct do else end false fn for if import in nil not
        or quote raise receive require rescue super throw true try unless unquote unquote_splicing use when with`,
    },
    identifierCharacters: '?!',
    rules: [
      HASH_COMMENT,
      {
        triggers: '@',
        pattern: /@(?:module|type)?doc (?:(?:~[sS])?"""(?:\S|\s)*?(?:"""|$)|".*|false)/y,
        type: 'comment',
      },
      createStringRule('"""', INTERPOLATED),
      createStringRule('"', INTERPOLATED),
      SINGLE_QUOTED_STRING,
      // Sigils: ~r/a+/i, ~w(a b).
      {
        triggers: '~',
        pattern:
          /~[a-zA-Z](?:("""|'''|["'/|])(?:\\[^]|[^])*?(?:\1|$)|\((?:\\.|[^)])*\)?|\[[^\]]*\]?|\{[^}]*\}?|<[^>]*>?)[a-z]*/y,
        type: 'string',
      },
      { triggers: '?', pattern: /\?\\?[!-~]/y, type: 'number' },
      SYMBOL,
      SYMBOL_KEY,
      { triggers: 'd', pattern: /(def(?:macro)?p? +)(\w+[?!]?)/y, type: ['keyword', 'function'] },
      { triggers: '@', pattern: /@\w+/y, type: 'type' },
      NUMBER,
      BRACES,
    ],
  },
  detection: {
    strong: [
      /^\s*def(?:module|p|macro|impl|protocol)? .*(?: do$|, do:)/m,
      /^\s*@(?:moduledoc|doc|spec|impl) /m,
      /\{:(?:ok|error), |\b(?:Enum|IO)\.[a-z_]+[( ]|\bfn [\w, ]+ ->/,
    ],
    weak: [/\|> /, /^\s*(?:use|alias|import) [A-Z][\w.]*$/m, /%\w*\{/, /^config :/m],
  },
};
