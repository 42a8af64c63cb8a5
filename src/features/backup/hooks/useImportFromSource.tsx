import type { ExternalSource } from '../../../formats/importSource';
import { useMessages } from '../../../i18n/useMessages';
import { useOverlay } from '../../../shared/ui/overlay/OverlayProvider';
import { ImportPreviewSheet } from '../components/ImportPreviewSheet';
import { useApplyImportPlan } from './useApplyImportPlan';
import { useDataOperation } from './useDataOperation';
import { usePickAndPlan } from './usePickAndPlan';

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
