import type { LanguageDefinition } from '../types';

export const sql: LanguageDefinition<'sql'> = {
  key: 'sql',
  name: 'SQL',
  color: '#e38c00',
  aliases: [
    'mysql',
    'pgsql',
    'postgres',
    'postgresql',
    'sqlite',
    'plsql',
    'plpgsql',
    'tsql',
    'sqlserver',
  ],
  extensions: ['sql', 'ddl', 'psql'],
};
