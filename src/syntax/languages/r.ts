import type { LanguageDefinition } from '../types';

export const r: LanguageDefinition<'r'> = {
  key: 'r',
  name: 'R',
  color: '#198ce7',
  aliases: ['rscript', 'splus'],
  extensions: ['r'],
  fileNames: ['.rprofile'],
};
