export {
  CODE_LENGTH,
  accountEmailSchema,
  oneTimeCodeSchema,
} from './accountFields.js';
export {
  emailFormSchema,
  newPasswordFormSchema,
  signInFormSchema,
} from './accountForms.js';
export {
  COLLECTIONS,
  COUNTER_FIELDS,
  DEFAULT_TEMPLATE_ID,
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
export { createAmountField, createRateField } from './formFields.js';
export {
  clientFormSchema,
  createPaymentFormSchema,
  createPriceFormSchema,
  toClientFormValues,
} from './forms.js';
export { computeFormTotals } from './formTotals.js';
export { LIMITS } from './limits.js';
export { parseRecord } from './parseRecord.js';
export { createProfileFormSchema, toProfileFormValues } from './profileForm.js';
export { getRecordSchema, lineSchema } from './records.js';
export {
  amountSchema,
  createTextSchema,
  currencySchema,
  emailSchema,
  idSchema,
  quantitySchema,
  ratePctSchema,
  tradeSchema,
} from './values.js';
