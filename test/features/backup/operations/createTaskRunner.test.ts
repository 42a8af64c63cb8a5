import { createTaskRunner } from '../../../../src/features/backup/operations/createTaskRunner';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

it('waits for a timer once the tasks have used a time slice', async () => {
  const runTask = jest.fn(() => jest.setSystemTime(Date.now() + 30));

  const operation = createTaskRunner()([runTask, runTask, runTask], jest.fn());
  expect(runTask).toHaveBeenCalledTimes(2);

  await jest.runAllTimersAsync();
  expect(await operation).toHaveLength(3);
});
