import { useSelector } from 'react-redux';

import { selectAllSummaries } from '../../store/index.js';

export const useDocumentSummaries = () => {
  const { rows, isLoading } = useSelector(state =>
    selectAllSummaries(state, 'documents'),
  );
  return { summaries: rows, isLoading };
};
