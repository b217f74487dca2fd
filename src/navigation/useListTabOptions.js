import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { selectRestoreProgress } from '../services/sync/index.js';
import { selectIndex } from '../store/index.js';

// An empty list opens quickly, and a restore would re-render it for every page.
const selectShouldPreload = state =>
  selectIndex(state, 'documents').count > 0 &&
  !selectRestoreProgress(state).isRestoring;

/** Mounts a list's tab after the Dashboard has painted, so that opening it mounts no rows. */
export const useListTabOptions = () => {
  const shouldPreload = useSelector(selectShouldPreload);
  const isPreloaded = useDeferredValue(shouldPreload, false);

  return { lazy: !isPreloaded };
};
