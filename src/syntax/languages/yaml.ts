import type { LanguageDefinition } from '../types';

export const yaml: LanguageDefinition<'yaml'> = {
  key: 'yaml',
  name: 'YAML',
  color: '#f0625d',
  aliases: ['yml', 'dockercompose'],
  extensions: ['yaml', 'yml'],
};
