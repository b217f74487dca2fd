import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

/** Binds a module-level object of action creators that need no open account. */
export const useActions = actionCreators => {
  const dispatch = useDispatch();
  return useMemo(
    () => bindActionCreators(actionCreators, dispatch),
    [actionCreators, dispatch],
  );
};
