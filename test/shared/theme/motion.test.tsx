import { AccessibilityInfo, Animated } from 'react-native';
import { pressButton } from '../../support/eventHelpers';
import { renderLibrary } from '../../support/renderApp';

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
