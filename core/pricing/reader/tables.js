const CELL_SEPARATOR = /[\t|]/;
const HEADER_PATTERNS = {
  quantity: /^(qty|quantity|hours|hrs)\.?$/i,
  unitPrice: /^(unit price|unit cost|price|rate|each|price each)$/i,
  total: /^(amount|total|line total|cost)$/i,
};

const splitCells = row => row.split(CELL_SEPARATOR).map(cell => cell.trim());

/** Maps each column name to its index (-1 if absent); null if `cells` is not a header row. */
const readHeader = cells => {
  const columns = Object.fromEntries(
    Object.entries(HEADER_PATTERNS).map(([name, pattern]) => [
      name,
      cells.findIndex(cell => pattern.test(cell)),
    ]),
  );
  const hasAmount = columns.unitPrice !== -1 || columns.total !== -1;
  return columns.quantity !== -1 && hasAmount ? columns : null;
};

const formatRow = (cells, columns) => {
  const [quantity, unitPrice, total] = [
    cells[columns.quantity],
    cells[columns.unitPrice],
    cells[columns.total],
  ];
  const description = cells
    .filter((cell, index) => cell && !Object.values(columns).includes(index))
    .join(' ');
  if (!quantity) {
    return `${description} ${total || unitPrice || ''}`;
  }
  return unitPrice
    ? `${quantity} x ${description} @ ${unitPrice}`
    : `${quantity} x ${description} for ${total ?? ''}`;
};

/** Rewrites the rows of a pasted table as "3 x Taps @ 45", by the columns that its header names. */
export const flattenTables = text => {
  let columns = null;
  return text
    .split('\n')
    .flatMap(row => {
      const cells = splitCells(row);
      const header = readHeader(cells);
      if (header) {
        columns = header;
        return [];
      }
      return columns && cells.length > 1 ? formatRow(cells, columns) : row;
    })
    .join('\n');
};
