import { act } from '@testing-library/react-native';

const FLUSH_STEP_COUNT = 6;
const FLUSH_STEP_MS = 20;

// Every test of a file that imports this module starts on the same fake clock.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) });
});

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending queries, and the queries of the components that their results mount. */
export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < FLUSH_STEP_COUNT; stepIndex++) {
    await advanceTime(FLUSH_STEP_MS);
  }
}
