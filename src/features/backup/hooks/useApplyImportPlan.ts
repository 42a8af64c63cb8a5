import type { ImportPlan } from '../operations/importPlan';
import { useLoadAndMerge } from './useLoadAndMerge';

export function useApplyImportPlan(): (plan: ImportPlan) => void {
  const loadAndMerge = useLoadAndMerge();
  return plan => loadAndMerge(async () => plan);
}
