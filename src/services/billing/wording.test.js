import { describePlan, describeSubscription } from './wording.js';

const YEARLY = {
  id: 'yearly',
  price: 79.99,
  displayPrice: '$79.99',
  trial: null,
};
const WEEKLY = {
  id: 'weekly',
  price: 4.99,
  displayPrice: '$4.99',
  trial: null,
};

test.each([
  [null, '$79.99 a year.\nRenews automatically until you cancel.'],
  [
    { unit: 'week', count: 1 },
    '1 week free, then $79.99 a year.\nRenews automatically until you cancel.',
  ],
])('states the terms for trial %j', (trial, expected) => {
  expect(describePlan({ ...YEARLY, trial }, [WEEKLY]).terms).toBe(expected);
});

test.each([
  [79.99, 'Save 69%'],
  [300, null],
])('compares a yearly price of %d with 52 weeks', (price, expected) => {
  expect(describePlan({ ...YEARLY, price }, [WEEKLY]).badge).toBe(expected);
});

test.each([
  [{ willRenew: true }, /^Renews 2027-03-08/],
  [{ willRenew: false }, /^Ends 2027-03-08/],
  [{ willRenew: true, inTrial: true }, /^Free trial ends 2027-03-08, then/],
  [{ inGracePeriod: true }, /Update it in the store by 2027-03-08/],
])('describes a Pro entitlement with %j', (fields, expected) => {
  const expiresAt = new Date(2027, 2, 8, 12).getTime();
  const entitlement = { plan: 'weekly', expiresAt, ...fields };

  const { statusText } = describeSubscription(
    { entitlement, isPro: true },
    String,
  );

  expect(statusText).toMatch(expected);
});
