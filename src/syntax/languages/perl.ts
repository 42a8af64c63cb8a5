import type { LanguageDefinition } from '../types';

export const perl: LanguageDefinition<'perl'> = {
  key: 'perl',
  name: 'Perl',
  color: '#0298c3',
  aliases: ['pl'],
  extensions: ['pl', 'pm'],
};
