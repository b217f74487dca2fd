import { useRef, useState } from 'react';

/** Runs one async task at a time. A call made meanwhile, such as a double tap, is ignored. */
export const useExclusiveTask = () => {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runTask = async task => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { isRunning, runTask };
};
