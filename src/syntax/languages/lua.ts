import { DASH_COMMENT, NUMBER, SHEBANG } from '../rules/common';
import { DOUBLE_QUOTED_STRING, SINGLE_QUOTED_STRING } from '../rules/strings';
import type { LanguageDefinition } from '../types';

export const lua: LanguageDefinition<'lua'> = {
  key: 'lua',
  name: 'Lua',
  color: '#7080f0',
  aliases: ['luau'],
  extensions: ['lua', 'luau'],
  grammar: {
    vocabulary: {
      keywords: `and break do else elseif end false for function goto if in local nil not or repeat return self then
        true until while`,
      pascalCaseCallType: 'function',
    },
    rules: [
      SHEBANG,
      { triggers: '-', pattern: /--\[(={0,16})\[(?:\S|\s)*?(?:\]\1\]|$)/y, type: 'comment' },
      DASH_COMMENT,
      { triggers: '[', pattern: /\[(={0,16})\[(?:\S|\s)*?(?:\]\1\]|$)/y, type: 'string' },
      DOUBLE_QUOTED_STRING,
      SINGLE_QUOTED_STRING,
      NUMBER,
    ],
  },
  detection: {
    strong: [
      /^\s*local (?:function \w|\w+(?:, \w+)* += )/m,
      /\bin i?pairs ?\(|\bsetmetatable\(|\bvim\.(?:opt|api|keymap|g)\b|^function \w+[.:]\w+ ?\(/m,
    ],
    weak: [
      /^\s*(?:else)?if [^;\n]* then\b/m,
      /^\s*end\)?$/m,
      /\bfunction ?\w*\([^:\n]*\)$/m,
      / ~= | \.\. /,
      /\bfor \w+ ?= ?\w+, ?.* do$/m,
      /^\s*-- /m,
    ],
  },
};
