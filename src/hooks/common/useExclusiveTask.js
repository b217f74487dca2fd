import { useState } from 'react';

import { useExclusiveRunner } from './useExclusiveRunner.js';

/** useExclusiveRunner with `isRunning`, which re-renders the caller twice for each task. */
export const useExclusiveTask = () => {
  const runExclusive = useExclusiveRunner();
  const [isRunning, setIsRunning] = useState(false);

  const runTask = task =>
    runExclusive(async () => {
      setIsRunning(true);
      try {
        await task();
      } finally {
        setIsRunning(false);
      }
    });

  return { isRunning, runTask };
};
