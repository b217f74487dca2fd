import { countDaysBetween, formatCount } from '@chalkbill/core';

const describeEstimate = ({ document, state, formatMoney, formatDate }) => {
  const { outcome, labels, depositDue } = state;
  if (outcome === 'converted') {
    return {
      tone: 'primary',
      icon: 'swap-horizontal',
      caption: 'This estimate became an invoice',
    };
  }
  if (outcome === 'declined') {
    return { tone: 'danger', icon: 'close', caption: 'Your client said no' };
  }
  if (outcome === 'accepted') {
    return {
      tone: 'success',
      icon: 'checkmark',
      caption:
        depositDue > 0
          ? `${formatMoney(depositDue)} deposit to collect`
          : 'Ready to invoice',
    };
  }
  if (labels.includes('Expired')) {
    return {
      tone: 'neutral',
      icon: 'hourglass',
      caption: `Was valid until ${formatDate(document.validUntil)}`,
    };
  }
  return {
    tone: 'info',
    icon: 'paper-plane',
    caption: document.validUntil
      ? `Valid until ${formatDate(document.validUntil)}`
      : 'Waiting for your client',
  };
};

const describeInvoice = ({
  document,
  state,
  today,
  formatMoney,
  formatDate,
}) => {
  const { dueDate } = document;
  if (state.outcome === 'void') {
    return {
      tone: 'neutral',
      icon: 'ban',
      caption:
        state.paid > 0
          ? `${formatMoney(state.paid)} paid and not refunded`
          : 'Nothing is owed',
    };
  }
  if (state.status === 'Received') {
    return {
      tone: 'success',
      icon: 'checkmark-done',
      caption:
        state.overpaid > 0
          ? `${formatMoney(state.overpaid)} more than the total was paid`
          : 'Paid in full',
    };
  }
  if (state.labels.includes('Overdue')) {
    const delay = formatCount(countDaysBetween(dueDate, today), 'day');
    return {
      tone: 'danger',
      icon: 'alarm',
      caption: `${delay} late · due ${formatDate(dueDate)}`,
    };
  }
  return {
    tone: 'warning',
    icon: 'time',
    caption: dueDate ? `Due ${formatDate(dueDate)}` : 'Waiting for payment',
  };
};

const describeStage = context => {
  if (context.state.status === 'Draft') {
    return { tone: 'neutral', icon: 'create', caption: 'Not sent yet' };
  }
  return context.document.type === 'estimate'
    ? describeEstimate(context)
    : describeInvoice(context);
};

/** Returns the props of StatusHero. */
export const describeStatus = (
  { document, state },
  { today, formatAmount, formatDate },
) => {
  const { status, labels, outcome, total, paid, balance } = state;
  const formatMoney = amount => formatAmount(amount, document.currency);
  const isVoid = outcome === 'void';
  const isOwed = status === 'Outstanding' && !isVoid;
  // A converted estimate does not know what has been paid on its invoice.
  const isPartPaid = paid > 0 && balance > 0 && outcome !== 'converted';

  return {
    ...describeStage({ document, state, today, formatMoney, formatDate }),
    labels: isVoid ? labels : [status, ...labels],
    amountLabel: isOwed ? 'Balance due' : `${document.type} total`,
    amountText: formatMoney(isOwed ? balance : total),
    payment: isPartPaid
      ? {
          progress: paid / total,
          text: `${formatMoney(paid)} of ${formatMoney(total)} paid`,
        }
      : null,
  };
};
