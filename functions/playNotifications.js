import { APP_ID } from '@chalkbill/core';
import { onMessagePublished } from 'firebase-functions/pubsub';

import { applyReport, getVerifier } from './billing/applyReport.js';
import { logFailure } from './lib/logging.js';

const STORE = 'playStore';
const TOPIC = 'play-notifications';
const PERMANENT_ERROR_CODES = ['purchase-invalid', 'purchase-ended'];

// A notification says only that something changed, so the state is read from Play.
const refreshSubscription = async (services, purchaseToken) => {
  const verifier = getVerifier(services, STORE);
  const report = await verifier.verifyReceipt(purchaseToken, services.now());
  const { ownerUid } = await applyReport(services, { store: STORE, report });
  // Play refunds after three days otherwise, and the app may not be opened by then.
  if (ownerUid && report.needsAcknowledgement) {
    await verifier.acknowledgePurchase(report);
  }
};

/** Real-time developer notifications. The topic's IAM policy proves the sender. */
export const createPlayNotifications = (services, options) =>
  onMessagePublished(
    { ...options, topic: TOPIC, retry: true, memory: '512MiB' },
    async event => {
      const notification = event.data.message.json;
      const change =
        notification.subscriptionNotification ??
        notification.voidedPurchaseNotification;
      if (notification.packageName !== APP_ID || !change) {
        return;
      }
      try {
        await refreshSubscription(services, change.purchaseToken);
      } catch (error) {
        if (!PERMANENT_ERROR_CODES.includes(error.code)) {
          logFailure(services, 'playNotifications', error);
          // The runtime logs what is thrown, and `error` may quote the token.
          throw new Error('playNotifications failed; Pub/Sub will redeliver.');
        }
      }
    },
  );
