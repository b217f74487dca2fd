import { countDaysBetween, formatMonth, getMonth } from '@chalkbill/core';

const AGING_BUCKETS = [
  { maxDays: 30, title: 'Up to 30 days late' },
  { maxDays: 60, title: '31 to 60 days late' },
  { maxDays: 90, title: '61 to 90 days late' },
  { maxDays: Infinity, title: 'Over 90 days late' },
];

const RECENT_DAY_TITLES = ['Today', 'Yesterday'];

const getAgingTitle = (dueDate, { today }) => {
  const ageInDays = countDaysBetween(dueDate, today);
  return AGING_BUCKETS.find(({ maxDays }) => ageInDays <= maxDays).title;
};

const getPeriodTitle = (issueDate, { today, locale }) => {
  if (issueDate > today) {
    return 'Upcoming';
  }
  return (
    RECENT_DAY_TITLES[countDaysBetween(issueDate, today)] ??
    formatMonth(getMonth(issueDate), { locale })
  );
};

const insertHeaders = (summaries, dateField, getTitle) => {
  const items = [];
  let previousDate = null;
  let previousTitle = null;
  for (const summary of summaries) {
    const date = summary[dateField];
    // Date formatting is slow on phones, so a run of equal dates formats once.
    const title = date === previousDate ? previousTitle : getTitle(date);
    if (title !== previousTitle) {
      items.push({ id: `header:${title}`, isHeader: true, title });
    }
    items.push(summary);
    previousDate = date;
    previousTitle = title;
  }
  return items;
};

/** Adds header items to `summaries`, which are sorted by descending issueDate. */
export const groupByIssueDate = (summaries, context) =>
  insertHeaders(summaries, 'issueDate', date => getPeriodTitle(date, context));

/** Adds header items to overdue `summaries`, which are sorted by ascending dueDate. */
export const groupByDaysOverdue = (summaries, context) =>
  insertHeaders(summaries, 'dueDate', date => getAgingTitle(date, context));
