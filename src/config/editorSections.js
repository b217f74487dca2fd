/** The form fields that each section of the Editor shows. */
export const EDITOR_SECTION_FIELDS = Object.freeze({
  client: ['clientId'],
  lines: ['lines'],
  totals: ['taxRatePct', 'discount'],
  dates: ['issueDate', 'dueDate', 'validUntil'],
  notes: ['notes'],
  deposit: ['deposit'],
  tax: ['taxName', 'secondTax', 'pricesIncludeTax'],
  job: ['jobAddress', 'supplyDate', 'orderNumber'],
});

export const getFieldSection = fieldName =>
  Object.keys(EDITOR_SECTION_FIELDS).find(section =>
    EDITOR_SECTION_FIELDS[section].includes(fieldName),
  );
