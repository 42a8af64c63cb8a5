import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
const MIN_REGULAR_WIDTH = 360;
const REGULAR_GUTTER = 12;
/** Leaves room for the three buttons of a grid card at a width of 320 dp. */
const NARROW_GUTTER = 8;

interface WindowLayout {
  width: number;
  height: number;
  isNarrow: boolean;
  isTablet: boolean;
  /** True when a list and a detail fit side by side. */
  isSplit: boolean;
  /** The horizontal margin of a screen's content. */
  gutter: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  const isNarrow = width < MIN_REGULAR_WIDTH;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  return {
    width,
    height,
    isNarrow,
    isTablet,
    isSplit: isTablet && width > height && width >= 2 * MIN_REGULAR_WIDTH,
    gutter: isNarrow ? NARROW_GUTTER : REGULAR_GUTTER,
  };
}
