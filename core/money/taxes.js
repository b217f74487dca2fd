import Big from 'big.js';
import {
  allocateAmount,
  computePercentage,
  roundAmount,
  sumAmounts,
} from './arithmetic.js';

const DEFAULT_TAX_NAME = 'Tax';

/** Sums line totals by rate. Sorted, so that line order cannot affect a tie in the discount. */
const groupByRate = ({ lines, taxRatePct, secondTax }, lineTotals) => {
  const groups = new Map();
  lines.forEach((line, index) => {
    const lineRatePct = line.taxRatePct ?? null;
    const ratePct = Number(lineRatePct ?? taxRatePct ?? 0);
    const isUntaxed = lineRatePct !== null && ratePct === 0;
    const secondRatePct = secondTax && !isUntaxed ? secondTax.ratePct : 0;
    const key = `${ratePct}|${secondRatePct}`;
    const amount = (groups.get(key)?.amount ?? 0) + lineTotals[index];
    groups.set(key, { ratePct, secondRatePct, amount });
  });
  return [...groups.values()].sort(
    (a, b) => b.ratePct - a.ratePct || b.secondRatePct - a.secondRatePct,
  );
};

const addTax = group => ({
  ...group,
  base: group.amount,
  tax: computePercentage(group.amount, group.ratePct),
});

const extractTax = group => {
  const grossPct = new Big(100).plus(group.ratePct).plus(group.secondRatePct);
  const extractRate = ratePct =>
    roundAmount(new Big(group.amount).times(ratePct).div(grossPct));
  const tax = extractRate(group.ratePct);
  const includedSecondTax = extractRate(group.secondRatePct);
  return {
    ...group,
    base: group.amount - tax - includedSecondTax,
    tax,
    includedSecondTax,
  };
};

const createFirstTaxRows = (groups, { taxName }) =>
  [...new Set(groups.map(group => group.ratePct))].map(ratePct => {
    const rateGroups = groups.filter(group => group.ratePct === ratePct);
    return {
      name: taxName || DEFAULT_TAX_NAME,
      ratePct,
      base: sumAmounts(rateGroups.map(group => group.base)),
      amount: sumAmounts(rateGroups.map(group => group.tax)),
    };
  });

// The second tax applies to the same net base as the first; it does not compound.
const createSecondTaxRows = (groups, { secondTax, pricesIncludeTax }) => {
  const taxedGroups = groups.filter(group => group.secondRatePct > 0);
  if (taxedGroups.length === 0) {
    return [];
  }
  const base = sumAmounts(taxedGroups.map(group => group.base));
  const amount = pricesIncludeTax
    ? sumAmounts(taxedGroups.map(group => group.includedSecondTax))
    : computePercentage(base, secondTax.ratePct);
  return [{ name: secondTax.name, ratePct: secondTax.ratePct, base, amount }];
};

/** Returns the row of `taxes` that belongs to the document's second tax, if any. */
export const findSecondTaxRow = ({ secondTax }, taxes) =>
  taxes.findLast(
    ({ name, ratePct }) =>
      name === secondTax?.name && ratePct === secondTax.ratePct,
  );

/** Returns one {name, ratePct, base, amount} row per rate, or none if every rate is 0. */
export const computeTaxes = (document, { lineTotals, discount }) => {
  const undiscountedGroups = groupByRate(document, lineTotals);
  const discountShares = allocateAmount(
    discount,
    undiscountedGroups.map(group => group.amount),
  );
  const groups = undiscountedGroups
    .map((group, index) => ({
      ...group,
      amount: group.amount - discountShares[index],
    }))
    .map(document.pricesIncludeTax ? extractTax : addTax);
  const rows = [
    ...createFirstTaxRows(groups, document),
    ...createSecondTaxRows(groups, document),
  ];
  return rows.some(row => row.ratePct > 0) ? rows : [];
};
