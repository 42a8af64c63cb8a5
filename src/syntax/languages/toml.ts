import type { LanguageDefinition } from '../types';

export const toml: LanguageDefinition<'toml'> = {
  key: 'toml',
  name: 'TOML',
  color: '#c9744f',
  extensions: ['toml'],
  fileNames: ['cargo.lock', 'pipfile'],
};
