import { useSelector } from 'react-redux';

import { selectAllSummaries } from '../../store/index.js';

export const usePriceBook = () => {
  const { rows, isLoading } = useSelector(state =>
    selectAllSummaries(state, 'prices'),
  );
  return { prices: rows, isLoading };
};
