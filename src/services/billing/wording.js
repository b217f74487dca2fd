import { formatCount, getToday } from '@chalkbill/core';

const WEEKS_PER_YEAR = 52;

const PLAN_WORDS = {
  yearly: { name: 'Yearly', period: 'year' },
  weekly: { name: 'Weekly', period: 'week' },
};

const formatTrialLength = ({ unit, count }) => formatCount(count, unit);

// Rounded down, so that the saving is never overstated.
const getSavingPct = (plan, plans) => {
  const weeklyPlan = plans.find(({ id }) => id === 'weekly');
  return plan.id === 'yearly' && plan.price > 0 && weeklyPlan?.price > 0
    ? Math.floor(100 * (1 - plan.price / (weeklyPlan.price * WEEKS_PER_YEAR)))
    : 0;
};

/** The Paywall's text for `plan`, which is one of `plans`. */
export const describePlan = (plan, plans) => {
  const { name, period } = PLAN_WORDS[plan.id];
  const savingPct = getSavingPct(plan, plans);
  const trial = plan.trial && `${formatTrialLength(plan.trial)} free`;
  const charge = `${plan.displayPrice} a ${period}`;

  return {
    name,
    price: plan.displayPrice,
    period: `a ${period}`,
    detail: trial ? `First ${trial}` : `Billed every ${period}`,
    badge: savingPct > 0 ? `Save ${savingPct}%` : null,
    terms: `${
      trial ? `${trial}, then ${charge}` : charge
    }.\nRenews automatically until you cancel.`,
    actionLabel: trial ? 'Start free trial' : 'Subscribe',
  };
};

const describeProStatus = ({ inTrial, inGracePeriod, willRenew }, date) => {
  if (inGracePeriod) {
    return `Your last payment didn't go through. Update it in the store by ${date} to keep Pro.`;
  }
  if (willRenew === false) {
    return `${
      inTrial ? 'Free trial ends' : 'Ends'
    } ${date}. You won't be charged.`;
  }
  return inTrial
    ? `Free trial ends ${date}, then your paid plan starts.`
    : `Renews ${date}.`;
};

/** The plan's name and status for Settings. */
export const describeSubscription = ({ entitlement, isPro }, formatDate) => {
  const { plan, expiresAt } = entitlement;
  const date = expiresAt && formatDate(getToday(expiresAt));

  if (isPro) {
    return {
      planName: `Pro, ${plan}`,
      statusText: describeProStatus(entitlement, date),
    };
  }
  return {
    planName: 'Free plan',
    statusText: date
      ? `Pro ended ${date}. All your documents still open.`
      : 'Manual drafts are always free.',
  };
};
