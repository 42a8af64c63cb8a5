import type { LanguageDefinition } from '../types';

export const csharp: LanguageDefinition<'csharp'> = {
  key: 'csharp',
  name: 'C#',
  color: '#3fb950',
  aliases: ['cs', 'c-sharp'],
  extensions: ['cs', 'csx'],
};
