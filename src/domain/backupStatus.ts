const REMINDER_MIN_SNIPPET_COUNT = 10;
const REMINDER_INTERVAL_MS = 30 * 24 * 60 * 60 * 1000;

/** State of this installation. A backup does not carry it. */
export interface BackupStatus {
  firstLaunchAt: number;
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
}

export function isBackupReminderDue(status: BackupStatus, snippetCount: number, now: number): boolean {
  const intervalStart = Math.max(status.firstLaunchAt, status.lastBackupAt ?? 0, status.reminderDismissedAt ?? 0);
  return snippetCount >= REMINDER_MIN_SNIPPET_COUNT && now - intervalStart >= REMINDER_INTERVAL_MS;
}
