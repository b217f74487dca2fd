export const joinNonEmpty = (parts, separator) =>
  parts.filter(Boolean).join(separator);
