import type { LanguageDefinition } from '../types';

export const dockerfile: LanguageDefinition<'dockerfile'> = {
  key: 'dockerfile',
  name: 'Dockerfile',
  color: '#2496ed',
  aliases: ['docker', 'containerfile'],
  extensions: ['dockerfile'],
  fileNames: ['dockerfile', 'containerfile'],
};
