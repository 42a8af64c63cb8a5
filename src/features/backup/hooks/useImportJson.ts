import { useLoadAndMerge } from './useLoadAndMerge';
import { usePickAndPlan } from './usePickAndPlan';

/** Returns the function that picks one of the app's own files and merges it, without a preview. */
export function useImportJson(): () => void {
  const pickAndPlan = usePickAndPlan();
  const loadAndMerge = useLoadAndMerge();
  return () => loadAndMerge(progress => pickAndPlan(progress, 'snipwell'));
}
