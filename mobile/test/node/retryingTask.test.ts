import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createRetryingTask } from '@/services/sync/retryingTask';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test('each retry waits twice as long, up to five minutes', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const attemptSeconds = [];
  const task = createRetryingTask(
    () => Promise.reject(new Error('offline')),
    () => attemptSeconds.push(Date.now() / 1000),
  );

  await task.run();
  await vi.advanceTimersByTimeAsync(1_200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('calls during an attempt share one further attempt, after it ends', async () => {
  const startTimesMs = [];
  const task = createRetryingTask(() => {
    startTimesMs.push(Date.now());
    return new Promise((resolve) => setTimeout(resolve, 100));
  }, vi.fn());

  for (let callIndex = 0; callIndex < 4; callIndex++) {
    task.run();
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.runAllTimersAsync();

  expect(startTimesMs).toEqual([0, 100]);
});

test('stop cancels the pending retry', async () => {
  const operation = vi.fn().mockRejectedValue(new Error('offline'));
  const task = createRetryingTask(operation, vi.fn());
  await task.run();

  task.stop();
  await vi.runAllTimersAsync();

  expect(operation).toHaveBeenCalledTimes(1);
});
