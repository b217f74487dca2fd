import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/** Dispatches `load(id)` whenever `isMissing` turns true. */
export const useLoader = (load, id, isMissing) => {
  const dispatch = useDispatch();
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    if (isMissing) {
      dispatch(load(id)).then(
        () => setOutcome({ id, error: null }),
        error => setOutcome({ id, error }),
      );
    }
  }, [dispatch, id, isMissing, load]);

  const isSettled = outcome?.id === id;
  return {
    isLoading: isMissing && !isSettled,
    error: isMissing && isSettled ? outcome.error : null,
  };
};
