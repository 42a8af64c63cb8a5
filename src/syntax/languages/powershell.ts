import type { LanguageDefinition } from '../types';

export const powershell: LanguageDefinition<'powershell'> = {
  key: 'powershell',
  name: 'PowerShell',
  color: '#5391fe',
  aliases: ['ps', 'ps1', 'pwsh', 'posh'],
  extensions: ['ps1', 'psm1', 'psd1'],
};
