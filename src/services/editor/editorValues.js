import { toDocumentFormValues } from '@chalkbill/core';

/** The Editor's form values: core's typed fields, plus those that are picked. */
export const toEditorValues = (document, { locale }) => ({
  ...toDocumentFormValues(document, { locale }),
  currency: document.currency,
  clientId: document.clientId,
  clientSnapshot: document.clientSnapshot,
  shouldPrintPhotos: document.printedPhotoIds.length > 0,
});

/** react-hook-form mutates its values, and Redux freezes what it stores. */
export const cloneEditorValues = values => ({
  ...values,
  clientSnapshot: { ...values.clientSnapshot },
  secondTax: { ...values.secondTax },
  lines: values.lines.map(line => ({ ...line })),
});
