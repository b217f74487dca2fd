export {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getToday,
  isCalendarDate,
  toLocalDate,
} from './calendar.js';
export { formatDate, formatMonth } from './format.js';
