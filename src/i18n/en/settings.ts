import type { LocaleSetting } from '../../domain/settings';

export const settings = {
  appearanceSection: 'Appearance',
  fontSize: 'Code font size',
  fontSizeValue: (fontSize: number) => `${fontSize} pt`,
  previewCode: '// Live preview\nconst total = sum(prices) * 1.2;',
  accentColor: 'Accent color',
  language: 'Language',
  /** Each language is named in its own script, so that its readers find it under any setting. */
  localeNames: { system: 'System', en: 'English', zh: '简体中文' } satisfies Record<LocaleSetting, string>,
  librarySection: 'Library',
  defaultView: 'Default view',
  defaultSort: 'Default sort',
  dataSection: 'Data',
  backup: 'Backup',
  neverBackedUp: 'Never',
  restore: 'Restore',
  exportJson: 'Export JSON',
  importJson: 'Import JSON',
  dataNote: 'A backup also holds your settings and history. Restore replaces your library, and import adds to it.',
  deleteAllData: 'Delete all data',
  aboutSection: 'About',
  privacyTitle: 'Offline and private',
  privacyNote:
    'Your snippets stay on this device: no account, no sync, no analytics. They aren’t in your device’s cloud ' +
    'backup and are removed with the app, so keep a backup file somewhere safe.',
  version: 'Version',
  licenses: 'Font licenses',
};
