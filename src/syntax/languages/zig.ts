import type { LanguageDefinition } from '../types';

export const zig: LanguageDefinition<'zig'> = {
  key: 'zig',
  name: 'Zig',
  color: '#ec915c',
  extensions: ['zig', 'zon'],
};
