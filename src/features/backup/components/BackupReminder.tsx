import type { ReactElement } from 'react';
import { isBackupReminderDue } from '../../../domain/backupStatus';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useLibraryMutation } from '../../../shared/hooks/useLibraryMutation';
import { useServices } from '../../../shared/hooks/useServices';
import { colors } from '../../../shared/theme/tokens';
import { Banner } from '../../../shared/ui/Banner';
import { IconButton } from '../../../shared/ui/IconButton';
import { TextButton } from '../../../shared/ui/TextButton';
import { useBackUpLibrary } from '../hooks/useBackUpLibrary';
import { useBackupStatus } from '../hooks/useBackupStatus';

export function BackupReminder(): ReactElement | null {
  const { repository } = useServices();
  const { reminder } = useMessages().backup;
  const { data: status } = useBackupStatus();
  const backUpLibrary = useBackUpLibrary();
  const { mutate: dismissReminder } = useLibraryMutation({
    mutationFn: () => repository.settings.dismissBackupReminder(),
    staleKeys: [cacheKeys.backupStatus],
  });

  if (!status || !isBackupReminderDue(status, status.snippetCount, Date.now())) {
    return null;
  }
  return (
    <Banner icon="archive" title={reminder.title} message={reminder.message}>
      <TextButton label={reminder.backUp} onPress={backUpLibrary} />
      <IconButton
        icon="close"
        iconSize={20}
        color={colors.secondaryForeground}
        label={reminder.dismiss}
        onPress={() => dismissReminder()}
      />
    </Banner>
  );
}
