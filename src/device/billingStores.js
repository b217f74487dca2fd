// Where the two stores differ, behind the same members.
import {
  getPendingTransactionsIOS,
  isEligibleForIntroOfferIOS,
} from 'react-native-iap';

const isFreeTrial = offer => offer.paymentMode === 'free-trial';

export const appStore = {
  name: 'appStore',

  // Connecting can replay unfinished transactions, each of which triggers a retry.
  shouldReconnect: false,

  findTrialOffer: async product => {
    const offer = product.subscriptionOffers?.find(
      candidate => candidate.type === 'introductory' && isFreeTrial(candidate),
    );
    const isEligible =
      offer &&
      (await isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS));
    return isEligible ? offer : null;
  },

  buildRequest: (product, accountToken) => ({
    apple: { sku: product.id, appAccountToken: accountToken },
  }),

  // "Pending" here means unfinished, and includes expired transactions.
  listUnfinishedPurchases: () => getPendingTransactionsIOS(),
};

// Play lists only the offers that the user qualifies for. `type` cannot tell them
// apart: the library labels the plain base plan 'introductory'.
export const playStore = {
  name: 'playStore',

  // Play's service can disconnect at any time, and the library does not reconnect.
  shouldReconnect: true,

  findTrialOffer: async product =>
    product.subscriptionOffers.find(isFreeTrial) ?? null,

  buildRequest: ({ id: sku, subscriptionOffers: offers }, accountToken) => {
    const isBasePlan = offer =>
      offer.pricingPhasesAndroid.pricingPhaseList.length === 1;
    const offer = offers.find(isFreeTrial) ?? offers.find(isBasePlan);
    return {
      google: {
        skus: [sku],
        subscriptionOffers: [{ sku, offerToken: offer.offerTokenAndroid }],
        obfuscatedAccountId: accountToken,
      },
    };
  },

  listUnfinishedPurchases: async ownedPurchases =>
    ownedPurchases.filter(purchase => !purchase.isAcknowledgedAndroid),
};
