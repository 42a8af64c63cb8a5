import type { LanguageDefinition } from '../types';

export const bash: LanguageDefinition<'bash'> = {
  key: 'bash',
  name: 'Bash',
  color: '#89e051',
  aliases: [
    'sh',
    'shell',
    'shellscript',
    'shell-script',
    'zsh',
    'ksh',
    'console',
    'shell-session',
    'shellsession',
  ],
  extensions: ['sh', 'bash', 'zsh', 'ksh', 'command', 'bats'],
  fileNames: [
    '.bashrc',
    '.bash_profile',
    '.bash_aliases',
    '.bash_logout',
    '.profile',
    '.zshrc',
    '.zshenv',
    '.zprofile',
    'gradlew',
    'pkgbuild',
  ],
};
