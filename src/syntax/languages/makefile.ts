import type { LanguageDefinition } from '../types';

export const makefile: LanguageDefinition<'makefile'> = {
  key: 'makefile',
  name: 'Makefile',
  color: '#6aa84f',
  aliases: ['make', 'mk', 'mf', 'bsdmake'],
  extensions: ['mk', 'mak', 'make'],
  fileNames: ['makefile', 'gnumakefile'],
};
