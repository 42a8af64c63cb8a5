import type { LanguageDefinition } from '../types';

export const scala: LanguageDefinition<'scala'> = {
  key: 'scala',
  name: 'Scala',
  color: '#e5566a',
  aliases: ['sbt'],
  extensions: ['scala', 'sc', 'sbt'],
};
