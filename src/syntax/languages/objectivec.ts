import type { LanguageDefinition } from '../types';

export const objectivec: LanguageDefinition<'objectivec'> = {
  key: 'objectivec',
  name: 'Objective-C',
  color: '#438eff',
  aliases: ['objc', 'obj-c', 'objective-cpp', 'objective-c++'],
  extensions: ['m', 'mm'],
};
