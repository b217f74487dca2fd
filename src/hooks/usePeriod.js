import { listReportPeriods } from '@chalkbill/core';
import { useState } from 'react';

import { useToday } from './useToday.js';

const CUSTOM_PERIOD_ID = 'custom';

/** Returns PeriodPicker's props. The choices are `defaultPeriod`, core's presets and custom dates. */
export const usePeriod = defaultPeriod => {
  const today = useToday();
  const [periodId, setPeriodId] = useState(defaultPeriod.id);
  const [customRange, setCustomRange] = useState({
    from: `${today.slice(0, 4)}-01-01`,
    to: today,
  });

  const periods = [
    defaultPeriod,
    ...listReportPeriods(today),
    { id: CUSTOM_PERIOD_ID, label: 'Custom dates', ...customRange },
  ];

  // Either date moves the other if needed, so the range is never reversed.
  return {
    periods,
    period: periods.find(({ id }) => id === periodId),
    isCustom: periodId === CUSTOM_PERIOD_ID,
    onSelect: setPeriodId,
    onChangeFrom: from =>
      setCustomRange(({ to }) => ({ from, to: to < from ? from : to })),
    onChangeTo: to =>
      setCustomRange(({ from }) => ({ from: from > to ? to : from, to })),
  };
};
