export const getDocumentTitle = ({ type, businessSnapshot }) =>
  type === 'estimate'
    ? businessSnapshot.estimateTitle || 'Estimate'
    : businessSnapshot.invoiceTitle || 'Invoice';
