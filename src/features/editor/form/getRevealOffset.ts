interface VerticalSpan {
  top: number;
  height: number;
}

/**
 * Returns the scroll offset nearest to `viewport.top` that shows `field`. A field that is taller than the viewport
 * shows its bottom, where its input and its error are.
 */
export function getRevealOffset(field: VerticalSpan, viewport: VerticalSpan): number {
  const minOffset = field.top + field.height - viewport.height;
  return Math.max(Math.min(viewport.top, field.top), minOffset, 0);
}
