import type { LanguageDefinition } from '../types';

export const groovy: LanguageDefinition<'groovy'> = {
  key: 'groovy',
  name: 'Groovy',
  color: '#4298b8',
  aliases: ['gradle'],
  extensions: ['groovy', 'gvy', 'gradle'],
  fileNames: ['jenkinsfile'],
};
