import { createLine } from '@chalkbill/core';

import {
  buildDraft,
  saveDocument,
} from '../../src/services/documents/index.js';
import { createProfile } from '../../src/services/profile/index.js';
import { openSession } from '../../src/services/session/index.js';
import { createAppStore } from '../../src/store/index.js';
import { createMemoryStorage } from './memoryStorage.js';

const DEFAULT_PROFILE = {
  name: 'Brush & Co',
  trade: 'painting',
  currency: 'USD',
};

export const createTestUser = uid => ({
  uid,
  email: `${uid}@example.com`,
  emailVerified: true,
});

/** The services that the store itself needs. `mediaStore` records what it is asked to remove. */
export const createStoreServices = overrides => {
  const removedIds = [];
  const removedOwnerIds = [];
  return {
    storage: createMemoryStorage(),
    locale: {
      getLocale: () => 'en-US',
      getRegion: () => 'US',
      getCurrency: () => 'USD',
    },
    mediaStore: {
      removedIds,
      removedOwnerIds,
      remove: async id => removedIds.push(id),
      removeAll: async ownerId => removedOwnerIds.push(ownerId),
    },
    ...overrides,
  };
};

/**
 * The real store with an open account. Pass an earlier `storage` to relaunch, or
 * `profile: null` to skip Onboarding.
 */
export const createTestStore = async ({
  services: overrides,
  storage = createMemoryStorage(),
  uid = 'owner',
  profile = {},
  getTime,
} = {}) => {
  const services = createStoreServices({ storage, ...overrides });
  const store = createAppStore(services, { getTime });
  await store.dispatch(openSession(createTestUser(uid)));
  if (profile) {
    await store.dispatch(createProfile({ ...DEFAULT_PROFILE, ...profile }));
  }
  return { store, services, storage: services.storage };
};

/** Saves a Draft invoice of 100.00 for "Ann Lee", unless `fields` say otherwise. */
export const saveTestDocument = (store, fields) =>
  store.dispatch(
    saveDocument(
      store.dispatch(
        buildDraft({
          type: 'invoice',
          clientSnapshot: {
            name: 'Ann Lee',
            email: '',
            phone: '',
            address: '',
            taxId: '',
          },
          lines: [
            createLine({ description: 'Paint hallway', unitPrice: 10000 }),
          ],
          ...fields,
        }),
      ),
    ),
  );
