import type { BackupStatus } from '../domain/backupStatus';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SqlValue, StatementExecutor } from './database';
import type { SettingsRepository } from './repository';
import type { RepositoryContext } from './repositoryContext';

function toParameters({ fontSize, accentColor, viewMode, sortMode, locale }: Partial<Settings>): SqlValue[] {
  return [fontSize, accentColor, viewMode, sortMode, locale].map(value => value ?? null);
}

/** Creates the settings row of a first launch, unless the row exists. */
export async function insertDefaultSettings(executor: StatementExecutor): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO settings (id, font_size, accent_color, view_mode, sort_mode, locale, first_launch_at)
     VALUES (1, ?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [...toParameters(DEFAULT_SETTINGS), Date.now()],
  );
}

export async function readSettings(executor: StatementExecutor): Promise<Settings> {
  const [settings] = await executor.executeStatement<Settings>(
    `SELECT font_size AS fontSize, accent_color AS accentColor, view_mode AS viewMode, sort_mode AS sortMode, locale
     FROM settings`,
  );
  return settings;
}

export async function writeSettings(executor: StatementExecutor, changes: Partial<Settings>): Promise<void> {
  await executor.executeStatement(
    `UPDATE settings SET font_size = ifnull(?, font_size), accent_color = ifnull(?, accent_color),
       view_mode = ifnull(?, view_mode), sort_mode = ifnull(?, sort_mode), locale = ifnull(?, locale)`,
    toParameters(changes),
  );
}

export function createSettingsRepository({ database }: RepositoryContext): SettingsRepository {
  return {
    getSettings: () => readSettings(database),

    updateSettings: changes => writeSettings(database, changes),

    getBackupStatus: async () => {
      const [status] = await database.executeStatement<BackupStatus>(
        `SELECT first_launch_at AS firstLaunchAt, last_backup_at AS lastBackupAt,
           reminder_dismissed_at AS reminderDismissedAt
         FROM settings`,
      );
      return status;
    },

    recordBackup: async () => {
      await database.executeStatement('UPDATE settings SET last_backup_at = ?', [Date.now()]);
    },

    dismissBackupReminder: async () => {
      await database.executeStatement('UPDATE settings SET reminder_dismissed_at = ?', [Date.now()]);
    },
  };
}
