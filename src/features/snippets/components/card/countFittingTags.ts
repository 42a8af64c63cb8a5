import { spacing } from '../../../../shared/theme/tokens';
import { countColumns } from '../../../../shared/ui/code/displayLine';
import { TAG_LABEL_PADDING } from '../../../../shared/ui/TagLabel';

export const TAG_GAP = spacing.xs - 1;
const MAX_VISIBLE_TAG_COUNT = 3;
/** The average advance of a lowercase letter of the tag font, in dp. */
const CHARACTER_WIDTH = 5.8;

function estimateRowWidth(labels: string[], fontScale: number): number {
  const textWidth = countColumns(labels.join('')) * CHARACTER_WIDTH * fontScale;
  return textWidth + labels.length * (2 * TAG_LABEL_PADDING + TAG_GAP) - TAG_GAP;
}

/**
 * Returns how many of `tags` fit in `width` beside a "+N" label for the rest. It estimates rather than measures, so
 * that a recycled card needs one layout pass. The first tag always counts, and ends in an ellipsis if necessary.
 */
export function countFittingTags(tags: string[], width: number, fontScale: number): number {
  for (let count = Math.min(tags.length, MAX_VISIBLE_TAG_COUNT); count > 1; count--) {
    const overflowLabels = count < tags.length ? [`+${tags.length - count}`] : [];
    if (estimateRowWidth([...tags.slice(0, count), ...overflowLabels], fontScale) <= width) {
      return count;
    }
  }
  return Math.min(tags.length, 1);
}
