import { render, screen } from '@testing-library/react-native';
import { Skeleton } from '../../../src/shared/ui/Skeleton';
import { advanceTime } from '../../support/clockHelpers';

it.each([
  [149, 0],
  [150, 1],
])('after %i ms shows %i skeletons', async (durationMs, expectedCount) => {
  render(<Skeleton />);

  await advanceTime(durationMs);

  expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
});
