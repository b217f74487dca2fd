import { createLocalBillingClient } from '../../billing/localBillingClient.js';
import {
  getDeviceSetting,
  subscribeToDeviceSetting,
} from '../deviceSettings.js';

/** Follows the dev panel's switch. Switching to 'succeed' approves a pending purchase. */
export const createBillingClient = () => {
  const client = createLocalBillingClient({
    storage: localStorage,
    chooseOutcome: () => getDeviceSetting('purchaseOutcome'),
    // eslint-disable-next-line no-alert -- stands in for a page outside the app
    showMessage: message => window.alert(message),
  });
  subscribeToDeviceSetting('purchaseOutcome', () => {
    if (getDeviceSetting('purchaseOutcome') === 'succeed') {
      client.approvePendingPurchase();
    }
  });
  return client;
};
