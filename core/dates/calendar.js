import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

// Calendar arithmetic runs in UTC, which has no daylight-saving transitions.
dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of the instant `now` in the device's time zone. */
export const getToday = (now = Date.now()) => dayjs(now).format(DATE_FORMAT);

export const isCalendarDate = text =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) &&
  dayjs.utc(text).format(DATE_FORMAT) === text;

export const addDays = (date, dayCount) =>
  dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);

export const countDaysBetween = (from, to) =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Returns the 'YYYY-MM' month of `date`. */
export const getMonth = date => date.slice(0, 7);

export const addMonths = (month, monthCount) =>
  dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');

/** Returns local noon on `date`; midnight does not exist on some transition days. */
export const toLocalDate = date => dayjs(`${date}T12:00:00`).toDate();
