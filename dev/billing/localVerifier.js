/** Believes any receipt from createLocalReceipt. */
export const localVerifier = {
  verifyReceipt: async (receipt, now) => {
    const { subscriptionId, accountToken, plan, inTrial, expiresAt } =
      JSON.parse(receipt);
    return {
      subscriptionId,
      accountToken,
      period: {
        plan,
        status: 'paid',
        inTrial,
        startedAt: 0,
        expiresAt,
        observedAt: now,
      },
      renewal: null,
    };
  },
};
