import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ViewMode } from '../../../domain/settings';
import { useWindowLayout } from '../../../shared/hooks/useWindowLayout';
import { spacing } from '../../../shared/theme/tokens';

export const CARD_GAP = spacing.sm;
const MIN_CELL_WIDTH = 160;
const MIN_GRID_COLUMN_COUNT = 2;
const MAX_GRID_COLUMN_COUNT = 4;

interface ListLayout {
  columnCount: number;
  cardWidth: number;
  /** The list's horizontal padding. Each cell adds half of `CARD_GAP` to it. */
  listPadding: number;
}

/** Lays out cards across the window, or across the list pane of a split view when `hasDetailPane`. */
export function useListLayout(viewMode: ViewMode, hasDetailPane: boolean): ListLayout {
  const { width, isSplit, gutter } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();

  const paneCount = hasDetailPane && isSplit ? 2 : 1;
  const listPadding = gutter - CARD_GAP / 2;
  const contentWidth = (width - left - right) / paneCount - 2 * listPadding;
  const fittingCount = Math.floor(contentWidth / MIN_CELL_WIDTH);
  const gridColumnCount = Math.min(Math.max(fittingCount, MIN_GRID_COLUMN_COUNT), MAX_GRID_COLUMN_COUNT);
  const columnCount = viewMode === 'grid' ? gridColumnCount : 1;

  return { columnCount, cardWidth: contentWidth / columnCount - CARD_GAP, listPadding };
}
