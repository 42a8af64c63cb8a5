import { ACCENT_COLORS } from './settings';

/** Successive collections cycle through the presets. */
export function getDefaultCollectionColor(collectionCount: number): string {
  return ACCENT_COLORS[collectionCount % ACCENT_COLORS.length];
}
