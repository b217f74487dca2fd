import { useDeferredValue } from 'react';

/** Mounts `children` after the first paint, so that the top of a long screen appears sooner. */
const Deferred = ({ children }) => {
  const isMounted = useDeferredValue(true, false);

  return isMounted ? children : null;
};

export default Deferred;
