import type { LanguageDefinition } from '../types';

export const ruby: LanguageDefinition<'ruby'> = {
  key: 'ruby',
  name: 'Ruby',
  color: '#e8554e',
  aliases: ['rb'],
  extensions: ['rb', 'rake', 'gemspec', 'podspec', 'ru'],
  fileNames: [
    'gemfile',
    'rakefile',
    'podfile',
    'fastfile',
    'vagrantfile',
    'brewfile',
  ],
};
