import { FREE_ENTITLEMENT, getRemainingAllowance, isPro } from './index.js';

const PRO = { pro: true, plan: 'weekly', expiresAt: 2000, inTrial: false };

describe('isPro', () => {
  test.each([
    ['before expiry', PRO, 1999, true],
    ['at expiry', PRO, 2000, false],
    ['after a refund', { ...PRO, pro: false }, 1000, false],
    ['on the free tier', FREE_ENTITLEMENT, 1000, false],
    ['before the entitlement is known', null, 1000, false],
  ])('%s', (_, entitlement, now, expected) => {
    expect(isPro(entitlement, now)).toBe(expected);
  });
});

describe('getRemainingAllowance', () => {
  test('subtracts usage from each free limit and stops at zero', () => {
    const usage = { aiGenerations: 1, exports: 5 };

    expect(
      getRemainingAllowance({ entitlement: FREE_ENTITLEMENT, usage }, 0),
    ).toEqual({ aiGenerations: 2, exports: 0 });
  });

  test('is unlimited under Pro', () => {
    const usage = { aiGenerations: 3, exports: 3 };

    expect(getRemainingAllowance({ entitlement: PRO, usage }, 0)).toEqual({
      aiGenerations: Infinity,
      exports: Infinity,
    });
  });
});
