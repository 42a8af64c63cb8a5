import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { flushUpdates } from './clockHelpers';

export interface WindowSize {
  width: number;
  height: number;
  fontScale?: number;
}

export const PHONE = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 834, height: 1194 };
export const TABLET_LANDSCAPE = { width: 1194, height: 834 };

export function setWindowSize(size: WindowSize) {
  const dimensions = { scale: 3, fontScale: 1, ...size };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

export async function resizeWindow(size: WindowSize) {
  act(() => setWindowSize(size));
  await flushUpdates();
}
