import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useStackNavigation } from '../../../shared/routes';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { ResultSheet } from '../components/ResultSheet';
import type { ProgressDisplay } from '../createProgressDisplay';
import { applyImport } from '../operations/importLibrary';
import type { ImportPlan } from '../operations/importPlan';
import { useDataOperation } from './useDataOperation';

/** Resolves null when the user cancels the document picker. */
type PlanLoader = (progress: ProgressDisplay) => Promise<ImportPlan | null>;

/** Returns the function that loads a plan, merges it into the library and shows the result, as one operation. */
export function useLoadAndMerge(): (loadPlan: PlanLoader) => void {
  const services = useServices();
  const { backup, library } = useMessages();
  const navigation = useStackNavigation();
  const showOverlay = useOverlay();

  return useDataOperation({
    operation: async (progress, loadPlan: PlanLoader) => {
      const plan = await loadPlan(progress);
      return plan && applyImport(services, plan, progress.startStep(backup.progress.importing));
    },
    staleKeys: [cacheKeys.library],
    failureTitle: backup.failure.importTitle,
    invalidFileAction: { label: library.importFromApp, onPress: () => navigation.navigate('ImportSources') },
    onSuccess: report => report && showOverlay(<ResultSheet operation="import" report={report} />),
  });
}
