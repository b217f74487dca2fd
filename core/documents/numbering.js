const COUNTER_DIGITS = 4;

const NUMBERING_FIELDS = {
  estimate: { prefixField: 'estimatePrefix', counterField: 'nextEstimateNo' },
  invoice: { prefixField: 'invoicePrefix', counterField: 'nextInvoiceNo' },
};

export const formatDocumentNumber = (prefix, counter) =>
  prefix + String(counter).padStart(COUNTER_DIGITS, '0');

/** Counters merge by maximum, so the returned profile keeps its stamp. */
export const takeNextNumber = (profile, type) => {
  const { prefixField, counterField } = NUMBERING_FIELDS[type];
  const counter = profile[counterField];
  return {
    number: formatDocumentNumber(profile[prefixField], counter),
    profile: { ...profile, [counterField]: counter + 1 },
  };
};

/** Numbers `document` unless it already has a number. */
export const assignNumber = (document, profile) => {
  if (document.number !== '') {
    return { document, profile };
  }
  const next = takeNextNumber(profile, document.type);
  return {
    document: { ...document, number: next.number },
    profile: next.profile,
  };
};
