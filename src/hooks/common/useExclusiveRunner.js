import { useRef } from 'react';

/** Returns `runTask`, which ignores a call made while a task runs, such as a double tap. */
export const useExclusiveRunner = () => {
  const isRunningRef = useRef(false);

  return async task => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  };
};
