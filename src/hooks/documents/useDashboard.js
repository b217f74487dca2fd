import { getMonth, getMonthlyReceived } from '@chalkbill/core';
import { useSelector } from 'react-redux';

import {
  selectDashboardFigures,
  selectProfile,
  selectRollup,
  selectToday,
} from '../../store/index.js';

const selectMonthReceived = state =>
  getMonthlyReceived(selectRollup(state), {
    currency: selectProfile(state)?.currency,
    lastMonth: getMonth(selectToday(state)),
    monthCount: 1,
  })[0].received;

export const useDashboard = () => ({
  ...useSelector(selectDashboardFigures),
  monthReceived: useSelector(selectMonthReceived),
  rollup: useSelector(selectRollup),
});
