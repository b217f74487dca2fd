// A currency's sums grow with its unpaid due dates, so each currency has its own
// key, and the manifest holds only the counts and the currency codes.

import { createRollup, updateRollup } from '@chalkbill/core';
import isEqual from 'fast-deep-equal';

export const listRollupCurrencies = rollup =>
  Object.keys(rollup.currencies ?? {});

export const listRollupWrites = (keys, rollup, currencyCodes) =>
  currencyCodes.map(code => [
    keys.getRollupKey(code),
    rollup.currencies?.[code] ?? null,
  ]);

/** Returns the same `rollup` and no writes when the change moves no count or sum. */
export const updateStoredRollup = (keys, rollup, { removed, added }) => {
  const contributions = [createRollup(removed), createRollup(added)];
  if (isEqual(...contributions)) {
    return { rollup, writes: [] };
  }
  // Sums are independent, so the other currencies need not be copied.
  const changedCodes = [
    ...new Set(contributions.flatMap(listRollupCurrencies)),
  ];
  const filterCurrencies = isIncluded =>
    Object.fromEntries(
      Object.entries(rollup.currencies ?? {}).filter(([code]) =>
        isIncluded(code),
      ),
    );
  const changedRollup = updateRollup(
    {
      ...rollup,
      currencies: filterCurrencies(code => changedCodes.includes(code)),
    },
    { removed, added },
  );
  return {
    rollup: {
      ...changedRollup,
      currencies: {
        ...filterCurrencies(code => !changedCodes.includes(code)),
        ...changedRollup.currencies,
      },
    },
    writes: listRollupWrites(keys, changedRollup, changedCodes),
  };
};
