import {
  countDaysBetween,
  formatCount,
  isOverdue,
  listLabels,
  matchesStatus,
} from '@chalkbill/core';

// These add to a status; every other label replaces it in the pill.
const SECONDARY_LABELS = ['Deposit paid', 'Changed since sent'];

const describeDate = (summary, today, formatDate) => {
  const formatShortDate = date =>
    formatDate(date, {
      style: date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'medium',
    });

  if (isOverdue(summary, today)) {
    const dayCount = countDaysBetween(summary.dueDate, today);
    return `${formatCount(dayCount, 'day')} late`;
  }
  return matchesStatus(summary, 'Outstanding') && summary.dueDate
    ? `Due ${formatShortDate(summary.dueDate)}`
    : formatShortDate(summary.issueDate);
};

/** The texts of one list row, from a document's summary. */
export const describeDocumentRow = (
  summary,
  { today, formatters, showClient },
) => {
  const { formatAmount, formatDate } = formatters;
  const labels = listLabels(summary, today);
  const notes = labels.filter(label => SECONDARY_LABELS.includes(label));
  if (labels.includes('Part paid')) {
    notes.unshift(
      `${formatAmount(summary.balance, summary.currency)} left to pay`,
    );
  }
  const dateText = describeDate(summary, today, formatDate);
  const clientName = summary.clientName || 'No client yet';
  return {
    title: showClient ? clientName : summary.number,
    amount: formatAmount(summary.total, summary.currency),
    detail: showClient ? `${summary.number} · ${dateText}` : dateText,
    statusLabel:
      labels.find(label => !SECONDARY_LABELS.includes(label)) ?? summary.status,
    note: notes.join(' · '),
  };
};
