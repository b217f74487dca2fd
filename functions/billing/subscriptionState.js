// What a store reports about a subscription has two parts, which can arrive apart:
//   period  {plan, status, inTrial, startedAt, expiresAt, observedAt}
//   renewal {willRenew, graceExpiresAt, observedAt}, or null
// `status` is 'paid', 'pending' or 'ended' (refunded, unpaid or replaced).
// `observedAt` is when the store vouched for that part.
import { FREE_ENTITLEMENT } from '@chalkbill/core';

/** A later period always wins, so a refund of an earlier one changes nothing. */
export const isPeriodCurrent = (period, storedPeriod) => {
  if (!storedPeriod) {
    return true;
  }
  return period.startedAt === storedPeriod.startedAt
    ? period.observedAt >= storedPeriod.observedAt
    : period.startedAt > storedPeriod.startedAt;
};

const isRenewalCurrent = (renewal, storedRenewal) =>
  !storedRenewal || renewal?.observedAt >= storedRenewal.observedAt;

/** Repeated and reordered reports give the same result. */
export const mergeReport = (stored, { period, renewal }) => ({
  period: isPeriodCurrent(period, stored?.period) ? period : stored.period,
  renewal: isRenewalCurrent(renewal, stored?.renewal)
    ? renewal
    : stored.renewal,
});

export const toEntitlement = ({ period, renewal }, now) => {
  const isPaid = period.status === 'paid';
  const graceExpiresAt = renewal?.graceExpiresAt ?? 0;
  const inGracePeriod = isPaid && graceExpiresAt >= period.expiresAt;
  const expiresAt = inGracePeriod ? graceExpiresAt : period.expiresAt;

  return {
    pro: isPaid && now < expiresAt,
    plan: period.plan,
    expiresAt,
    inTrial: period.inTrial && !inGracePeriod,
    inGracePeriod,
    willRenew: renewal?.willRenew ?? true,
  };
};

/** The entitlement of whichever of `subscriptions` lasts longest. */
export const deriveEntitlement = (subscriptions, now) =>
  subscriptions
    .map(subscription => toEntitlement(subscription, now))
    .filter(({ expiresAt }) => expiresAt > 0)
    .sort((left, right) => right.expiresAt - left.expiresAt)[0] ??
  FREE_ENTITLEMENT;
