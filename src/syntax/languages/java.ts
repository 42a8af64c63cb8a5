import type { LanguageDefinition } from '../types';

export const java: LanguageDefinition<'java'> = {
  key: 'java',
  name: 'Java',
  color: '#d08b2c',
  extensions: ['java'],
};
