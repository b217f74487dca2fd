import { isLongText, trimText } from './formatters.js';

const getMaxLength = (texts, minLength) =>
  Math.max(minLength, ...texts.map(text => text.length));

// Only the listed fields reach a template, so priceSource and basePrice cannot print.
export function buildLines(document, { lineTotals }, formatters) {
  return document.lines.map((line, index) => {
    const description = trimText(line.description);
    return {
      position: index + 1,
      description,
      isLong: isLongText(description),
      quantity: formatters.formatDecimal(line.quantity),
      unit: trimText(line.unit),
      unitPrice: formatters.formatAmount(line.unitPrice),
      taxRate: formatters.formatPercent(
        line.taxRatePct ?? document.taxRatePct ?? 0,
      ),
      amount: formatters.formatAmount(lineTotals[index]),
    };
  });
}

/** Rows are separate blocks, so columns are sized from their longest text, in characters. */
export function measureColumns(lines) {
  const listValues = field => lines.map(line => line[field]);
  return {
    quantityLength: getMaxLength(listValues('quantity'), 4),
    unitLength: getMaxLength(listValues('unit'), 4) + 1,
    unitPriceLength: getMaxLength(listValues('unitPrice'), 7) + 1,
    taxRateLength: getMaxLength(listValues('taxRate'), 5) + 1,
    amountLength: getMaxLength(listValues('amount'), 9) + 1,
  };
}
