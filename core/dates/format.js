import { memoizeFactory } from '../text/memoizeFactory.js';

const STYLE_OPTIONS = {
  date: {
    medium: { year: 'numeric', month: 'short', day: 'numeric' },
    long: { year: 'numeric', month: 'long', day: 'numeric' },
    monthDay: { month: 'short', day: 'numeric' },
  },
  month: {
    long: { year: 'numeric', month: 'long' },
    short: { month: 'short' },
  },
};

const getFormatter = memoizeFactory(
  (locale, unit, style) =>
    new Intl.DateTimeFormat(locale, {
      ...STYLE_OPTIONS[unit][style],
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

const toUtcDate = date => new Date(`${date}T12:00:00Z`);

export const formatDate = (date, { locale, style = 'medium' }) =>
  getFormatter(locale, 'date', style).format(toUtcDate(date));

export const formatMonth = (month, { locale, style = 'long' }) =>
  getFormatter(locale, 'month', style).format(toUtcDate(`${month}-01`));
