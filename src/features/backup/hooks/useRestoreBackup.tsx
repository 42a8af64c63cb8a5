import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { ConfirmDialog } from '../../../shared/ui/overlay/ConfirmDialog';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { hasAction, useToast } from '../../../shared/ui/toast/ToastProvider';
import { InvalidBackupSheet } from '../components/InvalidBackupSheet';
import { RestoreWarningDialog } from '../components/RestoreWarningDialog';
import { ResultSheet } from '../components/ResultSheet';
import { applyRestore, inspectBackup, type BackupInspection, type RestorePlan } from '../operations/restoreLibrary';
import { useApplyImportPlan } from './useApplyImportPlan';
import { useBackUpLibrary } from './useBackUpLibrary';
import { useDataOperation } from './useDataOperation';

/** Returns the function that picks a backup, and replaces the library with it once the user accepts the warning. */
export function useRestoreBackup(): () => void {
  const services = useServices();
  const { backup } = useMessages();
  const showOverlay = useOverlay();
  const { removeToasts } = useToast();
  const applyImportPlan = useApplyImportPlan();
  const backUpLibrary = useBackUpLibrary();

  const replaceLibrary = useDataOperation({
    operation: (progress, plan: RestorePlan) => {
      // A pending Undo would put a deleted snippet into the restored library.
      removeToasts(hasAction);
      return applyRestore(services, plan, progress.startStep(backup.progress.restoring));
    },
    staleKeys: [cacheKeys.settings, cacheKeys.library],
    failureTitle: backup.failure.restoreTitle,
    onSuccess: report => showOverlay(<ResultSheet operation="restore" report={report} />),
  });

  function renderNextStep(inspection: BackupInspection): ReactElement {
    switch (inspection.status) {
      case 'restorable':
        return (
          <RestoreWarningDialog
            plan={inspection.restorePlan}
            onBackUp={backUpLibrary}
            onConfirm={() => replaceLibrary(inspection.restorePlan)}
          />
        );
      case 'notBackup':
        return (
          <ConfirmDialog
            title={backup.restore.notBackupTitle}
            message={backup.restore.notBackupMessage}
            confirmLabel={backup.restore.importInstead}
            confirmVariant="primary"
            onConfirm={() => applyImportPlan(inspection.importPlan)}
          />
        );
      case 'invalidItems':
        return (
          <InvalidBackupSheet
            report={inspection.failureReport}
            onImport={inspection.importPlan.snippetCount > 0 ? () => applyImportPlan(inspection.importPlan) : undefined}
          />
        );
    }
  }

  return useDataOperation({
    operation: async progress => {
      const pickedDocument = (await services.documentPicker.pickDocuments({ allowMultiple: false })).at(0);
      return pickedDocument && inspectBackup(services, pickedDocument, progress.startStep(backup.progress.reading));
    },
    failureTitle: backup.failure.restoreTitle,
    onSuccess: inspection => inspection && showOverlay(renderNextStep(inspection)),
  });
}
