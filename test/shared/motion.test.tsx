import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { Skeleton } from '../../src/shared/ui/Skeleton';
import { advanceTime, pressButton, renderLibrary } from '../support/renderApp';

it.each([
  [149, 0],
  [150, 1],
])('after %i ms shows %i skeletons', async (durationMs, expectedCount) => {
  render(<Skeleton />);

  await advanceTime(durationMs);

  expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
});

it.each([
  [200, false],
  [0, true],
])('opens a sheet in %i ms when reduced motion is %s', async (duration, isMotionReduced) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isMotionReduced);
  await renderLibrary([{}]);
  const timing = jest.spyOn(Animated, 'timing');

  await pressButton('Sort by: Recent');

  expect(timing).toHaveBeenLastCalledWith(expect.anything(), expect.objectContaining({ duration }));
});
