export { getDashboardFigures, getMonthlyReceived } from './dashboard.js';
export { getPeriodReport, listReportPeriods } from './periods.js';
export {
  EMPTY_ROLLUP,
  createRollup,
  mergeRollups,
  updateRollup,
} from './rollup.js';
