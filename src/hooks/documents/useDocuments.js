import { useMemo } from 'react';

import { selectDocumentRows } from '../../store/index.js';
import { useWindowedRows } from '../common/useWindowedRows.js';

export const useDocuments = ({ type, status, isOverdue, query } = {}) => {
  const criteria = useMemo(
    () => ({ collection: 'documents', type, status, isOverdue, query }),
    [type, status, isOverdue, query],
  );
  const { rows, ...list } = useWindowedRows(selectDocumentRows, criteria);
  return { documents: rows, ...list };
};
