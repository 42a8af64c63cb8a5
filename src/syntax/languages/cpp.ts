import type { LanguageDefinition } from '../types';

export const cpp: LanguageDefinition<'cpp'> = {
  key: 'cpp',
  name: 'C++',
  color: '#f34b7d',
  aliases: ['c_cpp', 'cxx', 'cuda-cpp', 'arduino'],
  extensions: ['cpp', 'cc', 'cxx', 'c++', 'hpp', 'hh', 'hxx', 'ino'],
};
