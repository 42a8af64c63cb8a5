import type { ExternalSource, ImportSource } from '../../../formats/importSource';
import { useMessages } from '../../../i18n/useMessages';
import { cacheKeys } from '../../../shared/cacheKeys';
import { useServices } from '../../../shared/hooks/useServices';
import { useStackNavigation } from '../../../shared/routes';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { ImportPreviewSheet } from '../components/ImportPreviewSheet';
import { ResultSheet } from '../components/ResultSheet';
import { applyImport, planImport } from '../operations/importLibrary';
import type { ImportPlan } from '../operations/importPlan';
import type { ProgressDisplay } from './createProgressDisplay';
import { useDataOperation } from './useDataOperation';

/** Resolves null when the user cancels the document picker. */
type PlanLoader = (progress: ProgressDisplay) => Promise<ImportPlan | null>;

function usePickAndPlan(): (progress: ProgressDisplay, source: ImportSource) => ReturnType<PlanLoader> {
  const services = useServices();
  const { backup } = useMessages();

  return async (progress, source) => {
    const documents = await services.documentPicker.pickDocuments({ allowMultiple: source !== 'snipwell' });
    if (documents.length === 0) {
      return null;
    }
    return planImport(services, source, documents, progress.startStep(backup.progress.reading));
  };
}

/** Returns the function that loads a plan, merges it into the library and shows the result, as one operation. */
function useLoadAndMerge(): (loadPlan: PlanLoader) => void {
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

export function useApplyImportPlan(): (plan: ImportPlan) => void {
  const loadAndMerge = useLoadAndMerge();
  return plan => loadAndMerge(async () => plan);
}

/** Returns the function that picks one of the app's own files and merges it, without a preview. */
export function useImportJson(): () => void {
  const pickAndPlan = usePickAndPlan();
  const loadAndMerge = useLoadAndMerge();
  return () => loadAndMerge(progress => pickAndPlan(progress, 'snipwell'));
}

/** Returns the function that picks the files of `source`, and merges them once the user confirms their preview. */
export function useImportFromSource(): (source: ExternalSource) => void {
  const { backup } = useMessages();
  const showOverlay = useOverlay();
  const pickAndPlan = usePickAndPlan();
  const applyImportPlan = useApplyImportPlan();

  return useDataOperation({
    operation: pickAndPlan,
    failureTitle: backup.failure.importTitle,
    onSuccess: plan => plan && showOverlay(<ImportPreviewSheet plan={plan} onConfirm={() => applyImportPlan(plan)} />),
  });
}
