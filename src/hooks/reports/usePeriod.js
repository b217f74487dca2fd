import { listReportPeriods } from '@chalkbill/core';
import { useState } from 'react';

import { useToday } from '../common/useToday.js';

const CUSTOM_PERIOD_ID = 'custom';

/**
 * Returns PeriodPicker's props. The choices are `firstPreset`, core's presets and
 * custom dates. An `initialPeriod` that is not a preset becomes the custom dates.
 */
export const usePeriod = (firstPreset, initialPeriod = firstPreset) => {
  const today = useToday();
  const presets = [firstPreset, ...listReportPeriods(today)];
  const startsAsPreset = presets.some(({ id }) => id === initialPeriod.id);
  const [periodId, setPeriodId] = useState(
    startsAsPreset ? initialPeriod.id : CUSTOM_PERIOD_ID,
  );
  const [customRange, setCustomRange] = useState(
    startsAsPreset
      ? { from: `${today.slice(0, 4)}-01-01`, to: today }
      : initialPeriod,
  );
  const periods = [
    ...presets,
    { ...customRange, id: CUSTOM_PERIOD_ID, label: 'Custom dates' },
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
