import { useCallback, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectIndex } from '../../store/index.js';

const WINDOW_ROW_COUNT = 50;

/**
 * The first rows that match `criteria`, which must be memoized. `loadMore` doubles
 * the window, and new criteria reset it.
 */
export const useWindowedRows = (selectRows, criteria) => {
  const [extension, setExtension] = useState(null);
  const limit =
    extension?.criteria === criteria ? extension.limit : WINDOW_ROW_COUNT;
  const request = useMemo(() => ({ ...criteria, limit }), [criteria, limit]);

  const rows = useSelector(
    state => selectRows(state, request).rows,
    shallowEqual,
  );
  const isLoading = useSelector(state => selectRows(state, request).isLoading);
  const totalCount = useSelector(
    state => selectIndex(state, criteria.collection).count,
  );

  const isWindowFull = rows.length === limit;
  const loadMore = useCallback(() => {
    if (isWindowFull) {
      setExtension({ criteria, limit: limit * 2 });
    }
  }, [criteria, isWindowFull, limit]);

  return { rows, totalCount, isLoading, loadMore };
};
