export { getDashboardFigures, getMonthlyReceived } from './dashboard.js';
export { getPeriodReport, listReportPeriods } from './periods.js';
export { createRollup, updateRollup } from './rollup.js';
