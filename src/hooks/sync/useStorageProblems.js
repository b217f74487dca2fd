import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { problemsDismissed, selectStorageProblems } from '../../store/index.js';
import { useActions } from '../common/useActions.js';

const ACTIONS = { dismissProblems: () => problemsDismissed() };

/** The storage problems to show, one for each distinct message. */
export const useStorageProblems = () => {
  const allProblems = useSelector(selectStorageProblems);
  const { dismissProblems } = useActions(ACTIONS);
  const problems = useMemo(
    () => [
      ...new Map(
        allProblems.map(problem => [problem.message, problem]),
      ).values(),
    ],
    [allProblems],
  );
  return { problems, dismissProblems };
};
