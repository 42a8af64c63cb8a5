import type { ImportSource } from '../../../formats/importSource';
import { useMessages } from '../../../i18n/useMessages';
import { useServices } from '../../../shared/hooks/useServices';
import type { ProgressDisplay } from '../createProgressDisplay';
import { planImport } from '../operations/importLibrary';
import type { ImportPlan } from '../operations/importPlan';

/** Returns the function that picks files and plans their import. It resolves null when the user cancels. */
export function usePickAndPlan(): (progress: ProgressDisplay, source: ImportSource) => Promise<ImportPlan | null> {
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
