import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Repository } from '../../../data/repository';
import type { BackupStatus } from '../../../domain/backupStatus';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useRepositoryQuery } from '../../../shared/hooks/useRepositoryQuery';

interface LibraryBackupStatus extends BackupStatus {
  snippetCount: number;
}

async function readBackupStatus({ settings, snippets }: Repository): Promise<LibraryBackupStatus> {
  const status = await settings.getBackupStatus();
  const { totalCount } = await snippets.countSnippets({ collectionId: null, favoritesOnly: false });
  return { ...status, snippetCount: totalCount };
}

/** Also re-renders the caller when its screen gains focus, so that what it derives from the clock is current. */
export function useBackupStatus(): UseQueryResult<LibraryBackupStatus> {
  return useRepositoryQuery(cacheKeys.backupStatus, readBackupStatus, useIsFocused());
}
