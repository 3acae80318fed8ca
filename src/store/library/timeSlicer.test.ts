import { createTimeSlicer } from './timeSlicer';

beforeEach(() => jest.useFakeTimers());

test('a step runs without a timer while the time slice lasts', async () => {
  const { runStep } = createTimeSlicer(new AbortController().signal);
  expect(await runStep(() => 'result')).toBe('result');
});

test('a step runs after pending tasks once the time slice is used up', async () => {
  const { runStep } = createTimeSlicer(new AbortController().signal);
  const events = [];
  jest.advanceTimersByTime(20);
  setTimeout(() => events.push('task'), 0);
  void runStep(() => events.push('step'));
  await jest.runAllTimersAsync();
  expect(events).toEqual(['task', 'step']);
});

test('no batch is processed after an abort', async () => {
  const controller = new AbortController();
  const { processInBatches } = createTimeSlicer(controller.signal);
  const processBatch = jest.fn(() => controller.abort());
  await expect(processInBatches(Array(1000).fill(0), processBatch)).rejects.toThrow('aborted');
  expect(processBatch).toHaveBeenCalledTimes(1);
});
