// Edits are {[fieldName]: {value, defaultValue}}. Only changed fields are kept, so
// that the others follow the document's current number, client and balance.

export const collectEmailEdits = (values, defaults, previousEdits) => {
  const edits = {};
  for (const [name, defaultValue] of Object.entries(defaults)) {
    const value = values[name];
    if (value !== defaultValue) {
      const previous = previousEdits[name];
      edits[name] =
        previous?.value === value ? previous : { value, defaultValue };
    }
  }
  return edits;
};

const isStaleEdit = (name, defaults, edits) =>
  name in edits && edits[name].defaultValue !== defaults[name];

/** A recipient typed before the client's address changed is dropped: it may be another client's. */
export const applyEmailEdits = (defaults, edits) => {
  const values = { ...defaults };
  for (const [name, { value }] of Object.entries(edits)) {
    values[name] = value;
  }
  return isStaleEdit('to', defaults, edits)
    ? { ...values, to: defaults.to }
    : values;
};

/** Whether the subject or body was written for an earlier version of the document. */
export const isMessageStale = (defaults, edits) =>
  ['subject', 'body'].some(name => isStaleEdit(name, defaults, edits));
