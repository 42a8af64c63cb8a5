import { isBackupReminderDue } from '../../src/domain/backupStatus';

const THIRTY_DAYS_MS = 2_592_000_000;
const INITIAL_STATUS = { firstLaunchAt: 0, lastBackupAt: null, reminderDismissedAt: null };

it('is due with 10 snippets, 30 days after the first launch', () => {
  expect(isBackupReminderDue(INITIAL_STATUS, 10, THIRTY_DAYS_MS)).toBe(true);
});

it('is not due with 9 snippets', () => {
  expect(isBackupReminderDue(INITIAL_STATUS, 9, THIRTY_DAYS_MS)).toBe(false);
});

describe.each(['firstLaunchAt', 'lastBackupAt', 'reminderDismissedAt'])('counting from %s', field => {
  const status = { ...INITIAL_STATUS, [field]: 1 };

  it('is not due before 30 days have passed', () => {
    expect(isBackupReminderDue(status, 10, THIRTY_DAYS_MS)).toBe(false);
  });

  it('is due when 30 days have passed', () => {
    expect(isBackupReminderDue(status, 10, THIRTY_DAYS_MS + 1)).toBe(true);
  });
});
