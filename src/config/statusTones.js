const TONES_BY_STATUS = {
  Pending: 'info',
  Outstanding: 'warning',
  Received: 'success',
  Accepted: 'success',
  'Deposit paid': 'success',
  Converted: 'primary',
  Overdue: 'danger',
  'Part paid': 'warning',
  Overpaid: 'info',
  Declined: 'danger',
};

/** Draft, Expired, Void and any other label are neutral. */
export const getStatusTone = label => TONES_BY_STATUS[label] ?? 'neutral';
