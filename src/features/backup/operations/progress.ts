import type { ProgressListener } from '../../../domain/libraryRecords';

/** Receives the completed part of an operation, from 0 to 1. The value never decreases. */
export type FractionListener = (fraction: number) => void;

export function toCountListener(onProgress: FractionListener | undefined): ProgressListener {
  return (completedCount, totalCount) => onProgress?.(totalCount === 0 ? 1 : completedCount / totalCount);
}

/** Maps the progress of the step at `index` onto its share of `stepCount` equal steps. */
export function scaleProgress(
  onProgress: FractionListener | undefined,
  index: number,
  stepCount: number,
): FractionListener {
  return fraction => onProgress?.((index + fraction) / stepCount);
}
