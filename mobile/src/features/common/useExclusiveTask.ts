import { useRef, useState } from 'react';
import { useServices } from '@/services/services';
import { yieldToUi } from './yieldToUi';

interface ExclusiveTask {
  isRunning: boolean;
  /** Does nothing while an earlier task runs. An error is reported, and then `onError` is called. */
  runTask: (task: () => Promise<void> | void, onError?: () => void) => void;
}

/** Renders `isRunning` before the task starts, so a spinner shows even if the task blocks the thread. */
export function useExclusiveTask(): ExclusiveTask {
  const { reportError } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before `isRunning` has rendered.
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<void> | void, onError?: () => void): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await yieldToUi();
      await task();
    } catch (error) {
      reportError(error);
      onError?.();
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return { isRunning, runTask: (task, onError) => void runTask(task, onError) };
}
