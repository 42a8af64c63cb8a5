import type { LanguageDefinition } from '../types';

export const ini: LanguageDefinition<'ini'> = {
  key: 'ini',
  name: 'INI',
  color: '#d1dbe0',
  aliases: [
    'cfg',
    'dosini',
    'properties',
    'dotenv',
    'env',
    'editorconfig',
    'systemd',
  ],
  extensions: ['ini', 'cfg', 'cnf', 'properties', 'env', 'service'],
  fileNames: ['.env', '.editorconfig', '.gitconfig', '.npmrc'],
};
