import type { LanguageDefinition } from '../types';

export const nginx: LanguageDefinition<'nginx'> = {
  key: 'nginx',
  name: 'Nginx',
  color: '#20b050',
  aliases: ['nginxconf'],
  extensions: ['nginx', 'nginxconf', 'vhost'],
  fileNames: ['nginx.conf'],
};
