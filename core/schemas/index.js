export {
  codeFormSchema,
  emailFormSchema,
  emailMessageFormSchema,
  newPasswordFormSchema,
  signInFormSchema,
} from './accountForms.js';
export { activityEntrySchema } from './activity.js';
export {
  COLLECTIONS,
  DEFAULT_TEMPLATE_ID,
  DOCUMENT_TYPES,
  PAYMENT_METHODS,
  PAYMENT_METHOD_LABELS,
  PROFILE_ID,
  STATUSES,
  TRADES,
  TRADE_LABELS,
} from './constants.js';
export {
  createDocumentFormSchema,
  createLineFormSchema,
  toDocumentFormValues,
  toLineFormValues,
} from './documentForm.js';
export {
  createAmountField,
  createDecimalField,
  createQuantityField,
  createRateField,
} from './formFields.js';
export {
  clientFormSchema,
  createPaymentFormSchema,
  createPriceFormSchema,
  toClientFormValues,
} from './forms.js';
export { computeFormTotals } from './formTotals.js';
export { LIMITS } from './limits.js';
export { createProfileFormSchema, toProfileFormValues } from './profileForm.js';
export {
  RECORD_SCHEMAS,
  clientSchema,
  documentSchema,
  documentTombstoneSchema,
  getRecordSchema,
  lineSchema,
  mediaSchema,
  parseRecord,
  priceSchema,
  profileSchema,
  tombstoneSchema,
} from './records.js';
export {
  amountSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  emailSchema,
  idSchema,
  quantitySchema,
  ratePctSchema,
  timestampSchema,
  tradeSchema,
} from './values.js';
