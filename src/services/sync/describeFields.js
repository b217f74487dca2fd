const FIELDS_BY_LABEL = {
  items: ['lines'],
  price: ['unitPrice'],
  currency: ['currency'],
  discount: ['discount', 'discountPct'],
  tax: ['taxRatePct', 'taxName', 'secondTax', 'pricesIncludeTax'],
  deposit: ['deposit'],
  client: ['clientId', 'clientSnapshot'],
  dates: ['issueDate', 'dueDate', 'validUntil', 'supplyDate'],
  name: ['name'],
  email: ['email'],
  'phone number': ['phone'],
  address: ['address', 'jobAddress'],
  notes: ['notes'],
  photos: ['printedPhotoIds'],
  logo: ['logoId'],
  template: ['templateId', 'defaultTemplateId'],
  'payment details': ['paymentInstructions', 'paymentLink', 'iban'],
};

const getFieldLabel = field =>
  Object.keys(FIELDS_BY_LABEL).find(label =>
    FIELDS_BY_LABEL[label].includes(field),
  ) ?? 'other details';

/** Names record `fields` in the owner's words, such as "items, notes". */
export const describeFields = fields =>
  [...new Set(fields.map(getFieldLabel))].sort().join(', ');
