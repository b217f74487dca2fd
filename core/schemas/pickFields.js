export const pickFields = (source, fieldNames) =>
  Object.fromEntries(fieldNames.map(name => [name, source[name]]));
