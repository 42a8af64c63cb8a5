import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { Logo } from '../../../shared/ui/Logo';
import { BackupReminder } from '../../backup/components/BackupReminder';
import { DraftBanner } from '../components/DraftBanner';
import { LibraryEmptyState } from '../components/LibraryEmptyState';
import { SnippetBrowser } from '../components/list/SnippetBrowser';
import { SplitView } from '../components/SplitView';

export function LibraryScreen(): ReactElement {
  const messages = useMessages();
  return (
    <SplitView>
      <SnippetBrowser
        header={{ title: messages.common.appName, titleIcon: <Logo size={24} /> }}
        banners={
          <>
            <DraftBanner />
            <BackupReminder />
          </>
        }
        emptyState={<LibraryEmptyState />}
      />
    </SplitView>
  );
}
