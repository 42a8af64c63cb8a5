import type { FractionListener } from './progress';

const TIME_SLICE_MS = 40;

type TaskRunner = <Result>(tasks: (() => Result)[], onProgress: FractionListener) => Promise<Result[]>;

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** The runner runs tasks in order, and lets touches and rendering through after each time slice, across its calls. */
export function createTaskRunner(): TaskRunner {
  let sliceStartedAt = Date.now();
  return async (tasks, onProgress) => {
    const results = [];
    for (const runTask of tasks) {
      if (Date.now() - sliceStartedAt >= TIME_SLICE_MS) {
        onProgress(results.length / tasks.length);
        await yieldToEventLoop();
        sliceStartedAt = Date.now();
      }
      results.push(runTask());
    }
    return results;
  };
}
