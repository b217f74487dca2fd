export const DOCUMENT_TYPE_ICONS = {
  estimate: 'document-text-outline',
  invoice: 'receipt-outline',
};
