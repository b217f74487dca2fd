/** Lifetime limits of the free tier. An email counts as an export. */
export const FREE_LIMITS = Object.freeze({ aiGenerations: 3, exports: 3 });

export const EMPTY_USAGE = Object.freeze({ aiGenerations: 0, exports: 0 });

export const FREE_ENTITLEMENT = Object.freeze({
  pro: false,
  plan: 'none',
  expiresAt: null,
  inTrial: false,
});

/** Whether `entitlement` grants Pro at `now` (epoch milliseconds). */
export const isPro = (entitlement, now) =>
  entitlement?.pro === true && now < (entitlement.expiresAt ?? Infinity);

/** What is left of each usage counter: Infinity under Pro, never below 0. */
export const getRemainingAllowance = ({ entitlement, usage }, now) => {
  const getRemainingCount = counter =>
    isPro(entitlement, now)
      ? Infinity
      : Math.max(0, FREE_LIMITS[counter] - usage[counter]);

  return {
    aiGenerations: getRemainingCount('aiGenerations'),
    exports: getRemainingCount('exports'),
  };
};
