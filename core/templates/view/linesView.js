import { formatUnit, joinNonEmpty } from '../../text/index.js';
import { getMaxLength } from '../plainText.js';
import { isLongText, isolateDirection, trimText } from './formatters.js';

// Past this many characters of figures, a table leaves no room for descriptions.
const MAX_FIGURES_LENGTH = 37;
const MAX_TAX_HEADING_LENGTH = 7;

/** A longer `taxName` does not fit the rate column; the totals show it in full. */
const getTaxHeading = ({ taxName }) =>
  taxName && taxName.length <= MAX_TAX_HEADING_LENGTH ? taxName : 'Tax';

/** Rows are separate blocks, so columns are sized from their longest text, in characters. */
function measureColumns(lines, taxColumn) {
  const listValues = field => lines.map(line => line[field]);
  return {
    quantityLength: getMaxLength(listValues('quantity'), 4),
    unitLength: getMaxLength(listValues('unit'), 4) + 1,
    unitPriceLength: getMaxLength(listValues('unitPrice'), 7) + 1,
    taxRateLength: taxColumn
      ? getMaxLength([...listValues('taxRate'), taxColumn], 5) + 1
      : 0,
    amountLength: getMaxLength(listValues('amount'), 9) + 1,
  };
}

function describeCalculation(
  { quantity, unit, unitPrice, taxRate },
  taxColumn,
) {
  const parts = [quantity, unit, '×', unitPrice];
  const taxParts = taxColumn ? ['·', taxColumn, taxRate] : [];
  return joinNonEmpty([...parts, ...taxParts].map(isolateDirection), ' ');
}

/** `taxColumn` is the heading of the rate column, or null if all lines share a rate. */
export function buildLineTable(document, { lineTotals }, formatters) {
  const ratesPct = document.lines.map(
    line => line.taxRatePct ?? document.taxRatePct,
  );
  const taxColumn = new Set(ratesPct).size > 1 ? getTaxHeading(document) : null;

  // Only these fields reach a template, so priceSource and basePrice cannot print.
  const lines = document.lines.map((line, index) => {
    const cells = {
      position: index + 1,
      description: trimText(line.description),
      quantity: formatters.formatDecimal(line.quantity),
      unit: formatUnit(trimText(line.unit), line.quantity),
      unitPrice: formatters.formatAmount(line.unitPrice),
      taxRate: formatters.formatPercent(ratesPct[index]),
      amount: formatters.formatAmount(lineTotals[index]),
    };
    return {
      ...cells,
      calculation: describeCalculation(cells, taxColumn),
      isLong: isLongText(cells.description),
    };
  });
  const columnLengths = measureColumns(lines, taxColumn);
  const figuresLength =
    columnLengths.quantityLength +
    columnLengths.unitPriceLength +
    columnLengths.taxRateLength +
    columnLengths.amountLength;

  return {
    lines,
    leadingLines: lines.slice(0, -1),
    lastLine: lines.at(-1),
    taxColumn,
    columnLengths,
    hasUnits: lines.some(line => line.unit),
    fitsTable: figuresLength <= MAX_FIGURES_LENGTH,
  };
}
