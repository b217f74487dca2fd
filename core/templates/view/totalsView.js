import { getDocumentTitle } from '../../documents/index.js';

const createRow = (label, amount, { detail = '', emphasis = '' } = {}) => ({
  label,
  amount,
  detail,
  emphasis,
});

function listDiscountRows({ discountPct }, { discount }, { formatPercent }) {
  const detail = discountPct ? formatPercent(discountPct) : '';
  return discount > 0 ? [createRow('Discount', -discount, { detail })] : [];
}

function listTaxRows({ pricesIncludeTax }, totals, formatters) {
  // A VAT invoice must state each taxable base, so a row names any base that no other row shows.
  const printedBase = pricesIncludeTax ? totals.taxable : totals.subtotal;
  const rows = totals.taxes.map(({ name, ratePct, base, amount }) => {
    const rate = formatters.formatPercent(ratePct);
    const baseNote =
      base === printedBase ? '' : ` on ${formatters.formatAmount(base)}`;
    const inclusionNote = pricesIncludeTax ? ' (included)' : '';
    return createRow(name, amount, { detail: rate + baseNote + inclusionNote });
  });
  return pricesIncludeTax && rows.length > 0
    ? [createRow('Before tax', totals.taxable), ...rows]
    : rows;
}

function listInvoiceRows({ total, paid, balance, overpaid, isVoid }) {
  if (paid === 0 || isVoid) {
    return [createRow('Total', total, { emphasis: 'primary' })];
  }
  return [
    createRow('Total', total, { emphasis: 'strong' }),
    createRow('Paid', paid),
    createRow('Balance due', balance, { emphasis: 'primary' }),
    overpaid > 0 && createRow('Overpaid', overpaid),
  ].filter(Boolean);
}

function listEstimateRows({ deposit }, state, { formatPercent }) {
  const { total, paid, depositRequested, depositDue } = state;
  return [
    createRow('Total', total, { emphasis: 'primary' }),
    depositRequested > 0 &&
      createRow('Deposit requested', depositRequested, {
        detail: deposit.pct ? formatPercent(deposit.pct) : '',
        emphasis: 'strong',
      }),
    paid > 0 && createRow('Deposit paid', paid),
    paid > 0 && depositDue > 0 && createRow('Deposit due', depositDue),
  ].filter(Boolean);
}

export function buildTotalRows(document, state, formatters) {
  const rows = [
    createRow('Subtotal', state.totals.subtotal),
    ...listDiscountRows(document, state.totals, formatters),
    ...listTaxRows(document, state.totals, formatters),
    ...(state.isInvoice
      ? listInvoiceRows(state)
      : listEstimateRows(document, state, formatters)),
  ];
  return rows.map(row => ({
    ...row,
    amount: formatters.formatAmount(row.amount),
  }));
}

/** Returns the one figure that the client looks for first. */
export function buildHeadline(document, state, { formatAmount, formatDate }) {
  const { dueDate, validUntil } = document;
  if (!state.isInvoice) {
    return {
      label: `${getDocumentTitle(document)} total`,
      amount: formatAmount(state.total),
      caption: validUntil ? `Valid until ${formatDate(validUntil)}` : '',
    };
  }
  if (state.isVoid) {
    return { label: 'Void, nothing to pay', amount: formatAmount(state.total) };
  }
  if (state.isPaid) {
    return { label: 'Paid in full', amount: formatAmount(state.paid) };
  }
  return {
    label: 'Amount due',
    amount: formatAmount(state.balance),
    caption: dueDate ? `Due ${formatDate(dueDate)}` : '',
  };
}
