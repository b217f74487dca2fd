const ACTIONS = {
  send: { label: 'Send', sentLabel: 'Send again', icon: 'paper-plane-outline' },
  markAccepted: {
    label: 'Mark accepted',
    icon: 'checkmark-circle-outline',
    tone: 'success',
  },
  convert: { label: 'Convert to invoice', icon: 'swap-horizontal-outline' },
  markReceived: {
    label: 'Mark received',
    icon: 'checkmark-done-outline',
    tone: 'success',
  },
  openInvoice: { label: 'Open invoice', icon: 'receipt-outline' },
  sendReceipt: { label: 'Send receipt', icon: 'receipt-outline' },
  remind: {
    label: 'Send reminder',
    estimateLabel: 'Follow up',
    icon: 'notifications-outline',
  },
  recordPayment: {
    label: 'Record payment',
    estimateLabel: 'Record deposit',
    icon: 'cash-outline',
    tone: 'success',
  },
  recordRefund: {
    label: 'Record refund',
    icon: 'return-down-back-outline',
    tone: 'warning',
  },
  markSent: { label: 'Mark as sent', icon: 'checkmark-outline' },
  markDeclined: {
    label: 'Mark declined',
    icon: 'close-circle-outline',
    tone: 'warning',
  },
  undoReceived: {
    label: 'Undo received',
    icon: 'arrow-undo-outline',
    tone: 'warning',
  },
  edit: { label: 'Edit', icon: 'create-outline' },
  updateSnapshots: { label: 'Use latest details', icon: 'refresh-outline' },
  duplicate: { label: 'Duplicate', icon: 'copy-outline' },
  void: { label: 'Void', icon: 'ban-outline', tone: 'danger' },
  undoVoid: { label: 'Undo void', icon: 'arrow-undo-outline' },
  delete: { label: 'Delete', icon: 'trash-outline', tone: 'danger' },
};

/** Returns the label, icon and tone of an id from core's `listDocumentActions`. */
export const describeDocumentAction = (id, { type, isSent }) => {
  const { label, sentLabel, estimateLabel, icon, tone } = ACTIONS[id];
  if (isSent && sentLabel) {
    return { id, icon, tone, label: sentLabel };
  }
  if (type === 'estimate' && estimateLabel) {
    return { id, icon, tone, label: estimateLabel };
  }
  return { id, icon, tone, label };
};
