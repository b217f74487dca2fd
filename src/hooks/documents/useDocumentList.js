import { useMemo, useState } from 'react';

import {
  groupByDaysOverdue,
  groupByIssueDate,
} from '../../services/lists/index.js';
import { useDocuments } from './useDocuments.js';
import { useFormatters } from '../common/useFormatters.js';
import { useToday } from '../common/useToday.js';

const NO_FILTER = {};

/**
 * The Documents tab's search, filter and grouped items. A new `routeFilter`
 * object replaces the filter and clears the search.
 */
export const useDocumentList = (routeFilter = NO_FILTER) => {
  const today = useToday();
  const { locale } = useFormatters();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(routeFilter);
  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);

  const resetCriteria = nextFilter => {
    setFilter(nextFilter);
    setQuery('');
  };
  if (routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    resetCriteria(routeFilter);
  }

  const isOverdue = filter.status === 'Overdue';
  const { documents, ...list } = useDocuments({
    type: filter.type,
    status: isOverdue ? undefined : filter.status,
    isOverdue,
    query,
  });
  const groupDocuments = isOverdue ? groupByDaysOverdue : groupByIssueDate;
  const items = useMemo(
    () => groupDocuments(documents, { today, locale }),
    [documents, groupDocuments, locale, today],
  );

  return {
    ...list,
    items,
    criteriaKey: JSON.stringify([filter, query]),
    query,
    setQuery,
    filter,
    setFilter,
    clearCriteria: () => resetCriteria(NO_FILTER),
  };
};
