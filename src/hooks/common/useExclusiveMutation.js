import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * useMutation whose `mutate` ignores a call made while one is pending. `isPending`
 * disables a button one render late, which lets a double tap through.
 */
export const useExclusiveMutation = options => {
  const mutation = useMutation(options);
  const isPendingRef = useRef(false);

  const clearPending = () => {
    isPendingRef.current = false;
  };

  return {
    ...mutation,
    mutate: variables => {
      if (!isPendingRef.current) {
        isPendingRef.current = true;
        mutation.mutate(variables, { onSettled: clearPending });
      }
    },
    reset: () => {
      clearPending();
      mutation.reset();
    },
  };
};
