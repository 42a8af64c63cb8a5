import { LINE_END } from '../rules/common';
import { DOUBLE_QUOTED_STRING } from '../rules/strings';
import type { Grammar, LanguageDefinition } from '../types';

const VALUE: Grammar = {
  textType: 'string',
  rules: [
    LINE_END,
    { triggers: '#;', pattern: /(?<=\s)(?:#\s|;).*/y, type: 'comment' },
    DOUBLE_QUOTED_STRING,
    // A continuation line is indented, unlike the line after a Windows path.
    { triggers: '\\', pattern: /\\\r?\n[ \t]/y, type: 'string' },
  ],
};

export const ini: LanguageDefinition<'ini'> = {
  key: 'ini',
  name: 'INI',
  color: '#d1dbe0',
  aliases: ['cfg', 'dosini', 'properties', 'dotenv', 'env', 'editorconfig', 'systemd'],
  extensions: ['ini', 'cfg', 'cnf', 'properties', 'env', 'service'],
  fileNames: ['.env', '.editorconfig', '.gitconfig', '.npmrc'],
  grammar: {
    rules: [
      { triggers: '#;', pattern: /.+/y, type: 'comment' },
      { triggers: '[', pattern: /\[[^\]\n]*\]*/y, type: 'type' },
      { triggers: '=:', pattern: /[=:]/y, type: 'punctuation', push: VALUE },
      { pattern: /[^=#;\n]+(?==)|[\w.-]+(?=: )/y, type: 'key' },
      { pattern: /[^#;\n]+/y, type: 'plain' },
    ],
  },
  detection: {
    // A section with a value that TOML would quote.
    strong: [/^\[[^\n,=]+\]\n(?:[^[\n].*\n){0,20}\s*[\w.-]+[ \t]*= ?(?!true|false)[A-Za-z/]/m],
    weak: [
      /^\[[\w .:"*-]+\]$/m,
      /^[\w.-]+ ?=.*[^;,({\n]\n[\w.-]+ ?=/m,
      /^[\w.]+=[^\s$]*\n[\w.]+=/m,
      /^; ?\w/m,
      /^\w+(?:\.\w+)+ ?= ?[\w/:.-]+$/m,
    ],
  },
};
