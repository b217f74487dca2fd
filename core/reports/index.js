export { getDashboardFigures, getMonthlyReceived } from './dashboard.js';
export {
  getPeriodReport,
  getTrailingYearPeriod,
  listReportPeriods,
} from './periods.js';
export { createRollup, updateRollup } from './rollup.js';
