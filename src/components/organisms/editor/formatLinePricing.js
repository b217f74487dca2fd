import { formatAmount, formatDecimal, formatUnit } from '@chalkbill/core';

/** Formats "2 rooms × $450.00", leaving out the figures that are null. */
export const formatLinePricing = ({ quantity, unit, unitPrice }, format) => {
  const quantityText = quantity === null ? '' : formatDecimal(quantity, format);
  return [
    `${quantityText} ${formatUnit(unit, quantity)}`.trim(),
    unitPrice === null ? '' : formatAmount(unitPrice, format),
  ]
    .filter(Boolean)
    .join(' × ');
};
