const CLOSED_OUTCOMES = ['void', 'converted', 'declined'];

/** A closed document keeps its `status`, but is absent from every count and status filter. */
export const matchesStatus = (summary, status) =>
  summary.status === status && !CLOSED_OUTCOMES.includes(summary.outcome);

export const hasBalanceDue = summary =>
  matchesStatus(summary, 'Outstanding') && summary.balance > 0;

const isPast = (date, today) => date !== null && date < today;

export const isOverdue = (summary, today) =>
  hasBalanceDue(summary) && isPast(summary.dueDate, today);

/** Returns the labels shown on top of the status, most important first. */
export const listLabels = (summary, today) => {
  const { type, status, outcome, total, paid, validUntil } = summary;
  if (outcome === 'void') {
    return ['Void'];
  }
  const conditionsByLabel = {
    Overdue: isOverdue(summary, today),
    Overpaid: paid > total && outcome !== 'converted',
    'Part paid': type === 'invoice' && paid > 0 && paid < total,
    Converted: outcome === 'converted',
    Accepted: outcome === 'accepted',
    Declined: outcome === 'declined',
    Expired:
      status === 'Pending' && outcome === null && isPast(validUntil, today),
    'Deposit paid': type === 'estimate' && paid > 0,
    'Changed since sent': summary.changedSinceSent,
  };
  return Object.keys(conditionsByLabel).filter(
    label => conditionsByLabel[label],
  );
};
