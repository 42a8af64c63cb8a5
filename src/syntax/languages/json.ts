import type { LanguageDefinition } from '../types';

export const json: LanguageDefinition<'json'> = {
  key: 'json',
  name: 'JSON',
  color: '#cbcb41',
  aliases: ['jsonc', 'json5', 'jsonl'],
  extensions: [
    'json',
    'jsonc',
    'json5',
    'jsonl',
    'webmanifest',
    'code-snippets',
  ],
  fileNames: ['.babelrc', '.prettierrc'],
};
