export const indexById = records =>
  new Map(records.map(record => [record.id, record]));
