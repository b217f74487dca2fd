import { APP_ID, findPlanId, PRODUCT_IDS } from '@chalkbill/core';
import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { appStore, playStore } from './billingStores.js';
import { withErrorCode } from './errors.js';

const STATUS_BY_ERROR_CODE = {
  'already-owned': 'alreadyOwned',
  'deferred-payment': 'pending',
  pending: 'pending',
  'user-cancelled': 'cancelled',
};

const store = Platform.select({ android: playStore, ios: appStore });

const toStorePurchase = (nativePurchase, isFinished) => ({
  receipt: nativePurchase.purchaseToken,
  isPending: nativePurchase.purchaseState === 'pending',
  isFinished,
  nativePurchase,
});

const fetchSubscriptions = async skus => {
  const products = await iap.fetchProducts({ skus, type: 'subs' });
  return skus.map(sku => {
    const product = products.find(({ id }) => id === sku);
    if (!product?.displayPrice) {
      throw new Error(`The store has no priced product with sku ${sku}.`);
    }
    return product;
  });
};

const toPlan = async product => {
  const offer = await store.findTrialOffer(product);
  return {
    id: findPlanId(product.id),
    price: product.price,
    displayPrice: product.displayPrice,
    trial: offer && {
      unit: offer.period.unit,
      count: offer.period.value * (offer.periodCount || 1),
    },
  };
};

const getPlans = async () => {
  const products = await fetchSubscriptions(Object.values(PRODUCT_IDS));
  return Promise.all(products.map(toPlan));
};

const listOwnedPurchases = () =>
  iap.getAvailablePurchases({ includeSuspendedAndroid: true });

const listPurchases = async () => {
  const owned = await listOwnedPurchases();
  const unfinished = await store.listUnfinishedPurchases(owned);
  const unfinishedIds = unfinished.map(({ id }) => id);
  const finished = owned.filter(({ id }) => !unfinishedIds.includes(id));
  return [
    ...finished.map(purchase => toStorePurchase(purchase, true)),
    ...unfinished.map(purchase => toStorePurchase(purchase, false)),
  ];
};

const refreshPurchases = async () => {
  try {
    await iap.restorePurchases();
    return true;
  } catch (error) {
    if (error.code === 'user-cancelled') {
      return false;
    }
    throw error;
  }
};

/** The stores' own billing. src/services/billing/index.js states the contract. */
export const createBillingClient = () => {
  const listeners = new Set();
  let activeRequest = null;
  let hasConnected = false;

  const withConnection = (errorCode, operation) =>
    withErrorCode(errorCode, async (...args) => {
      if (!hasConnected || store.shouldReconnect) {
        hasConnected = await iap.initConnection();
      }
      return operation(...args);
    });

  iap.purchaseUpdatedListener(
    purchase => {
      if (purchase.productId === activeRequest?.productId) {
        activeRequest.resolve(purchase);
      } else {
        listeners.forEach(listener => listener());
      }
    },
    // Otherwise a request that returns a known transaction would never settle.
    { dedupeTransactionIOS: false },
  );
  iap.purchaseErrorListener(error => activeRequest?.reject(error));

  // The outcome arrives through the listeners, not the library's promise.
  const showPurchaseSheet = (product, accountToken) =>
    new Promise((resolve, reject) => {
      activeRequest = { productId: product.id, resolve, reject };
      const request = store.buildRequest(product, accountToken);
      iap.requestPurchase({ type: 'subs', request }).catch(reject);
    }).finally(() => {
      activeRequest = null;
    });

  const requestPurchase = async (planId, accountToken) => {
    // Play would bill the two plans side by side.
    if ((await listOwnedPurchases()).length > 0) {
      return { status: 'alreadyOwned' };
    }
    const [product] = await fetchSubscriptions([PRODUCT_IDS[planId]]);
    try {
      const purchase = await showPurchaseSheet(product, accountToken);
      const storePurchase = toStorePurchase(purchase, false);
      return {
        status: storePurchase.isPending ? 'pending' : 'purchased',
        storePurchase,
      };
    } catch (error) {
      const status = STATUS_BY_ERROR_CODE[error.code];
      if (!status) {
        throw error;
      }
      return { status };
    }
  };

  return {
    store: store.name,
    getPlans: withConnection('store-unavailable', getPlans),
    requestPurchase: withConnection('purchase-failed', requestPurchase),
    listPurchases: withConnection('store-unavailable', listPurchases),
    refreshPurchases: withConnection('store-unavailable', refreshPurchases),
    finishPurchase: withConnection('store-unavailable', ({ nativePurchase }) =>
      iap.finishTransaction({ purchase: nativePurchase, isConsumable: false }),
    ),
    openManagementPage: withConnection('store-unavailable', planId =>
      iap.deepLinkToSubscriptions({
        packageNameAndroid: APP_ID,
        skuAndroid: PRODUCT_IDS[planId],
      }),
    ),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
