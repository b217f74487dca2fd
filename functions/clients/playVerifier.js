import { APP_ID, findPlanId, PRODUCT_IDS } from '@chalkbill/core';

import { createPurchaseError } from '../billing/errors.js';

const TIMEOUT_MS = 20000;
const GRACE_STATE = 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD';

// Any other state is 'ended'. A cancelled subscription runs until it expires.
const STATUS_BY_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'paid',
  SUBSCRIPTION_STATE_CANCELED: 'paid',
  [GRACE_STATE]: 'paid',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const ERROR_CODES_BY_HTTP_STATUS = {
  400: 'purchase-invalid',
  404: 'purchase-invalid',
  410: 'purchase-ended',
};

// A resubscription made in the Play Store names only its previous owner.
const findAccountToken = subscription =>
  subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
  subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers
    ?.obfuscatedExternalAccountId ??
  null;

const toReport = (purchaseToken, subscription, now) => {
  const item = subscription.lineItems?.find(({ productId }) =>
    findPlanId(productId),
  );
  if (!item) {
    throw createPurchaseError('purchase-invalid');
  }
  const { subscriptionState, acknowledgementState } = subscription;
  const status = STATUS_BY_STATE[subscriptionState] ?? 'ended';
  const isPaid = status === 'paid';
  const expiryTime = item.expiryTime ? Date.parse(item.expiryTime) : 0;

  return {
    subscriptionId: purchaseToken,
    accountToken: findAccountToken(subscription),
    period: {
      plan: findPlanId(item.productId),
      status,
      inTrial: Boolean(item.offerPhase?.freeTrial),
      // Play reports only the current period, so the latest read always wins.
      startedAt: 0,
      expiresAt: isPaid ? expiryTime : Math.min(expiryTime, now),
      observedAt: now,
    },
    renewal: {
      willRenew: item.autoRenewingPlan?.autoRenewEnabled === true,
      graceExpiresAt: subscriptionState === GRACE_STATE ? expiryTime : null,
      observedAt: now,
    },
    replacedSubscriptionId: isPaid ? subscription.linkedPurchaseToken : null,
    needsAcknowledgement:
      isPaid && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
};

/** Authenticates as the service account that the functions run as. */
export const createServiceAccountAuth = ({ GoogleAuth }) =>
  new GoogleAuth({
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
  });

/**
 * Reads subscriptions from the Play Developer API. `createAuth` builds the
 * credential from the library's `auth` export; other options go to its client.
 */
export const createPlayVerifier = ({ createAuth, ...clientOptions }) => {
  let client;

  const getPurchasesApi = async () => {
    const { androidpublisher, auth } = await import(
      '@googleapis/androidpublisher'
    );
    client ??= androidpublisher({
      version: 'v3',
      auth: createAuth(auth),
      timeout: TIMEOUT_MS,
      // The app and Pub/Sub both retry.
      retry: false,
      ...clientOptions,
    });
    return client.purchases;
  };

  const fetchSubscription = async token => {
    const { subscriptionsv2 } = await getPurchasesApi();
    try {
      return (await subscriptionsv2.get({ packageName: APP_ID, token })).data;
    } catch (error) {
      const code = ERROR_CODES_BY_HTTP_STATUS[error.status] ?? 'unavailable';
      throw createPurchaseError(code, error);
    }
  };

  return {
    /** `now` is taken before the read, so a slow reply cannot outrank a later one. */
    verifyReceipt: async (purchaseToken, now) =>
      toReport(purchaseToken, await fetchSubscription(purchaseToken), now),

    acknowledgePurchase: async ({ subscriptionId: token, period }) => {
      const { subscriptions } = await getPurchasesApi();
      await subscriptions.acknowledge({
        packageName: APP_ID,
        subscriptionId: PRODUCT_IDS[period.plan],
        token,
      });
    },
  };
};
