import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/** Dispatches `load(id)` whenever `isMissing` turns true, and returns its error or null. */
export const useLoader = (load, id, isMissing) => {
  const dispatch = useDispatch();
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (isMissing) {
      dispatch(load(id)).catch(error => setFailure({ id, error }));
    }
  }, [dispatch, id, isMissing, load]);

  return isMissing && failure?.id === id ? failure.error : null;
};
