import { getToday } from '@chalkbill/core';
import { configureStore } from '@reduxjs/toolkit';

import { createDeviceRepository, createMutex } from '../repositories/index.js';
import { accountSlice } from './accountSlice.js';
import { deviceSlice } from './deviceSlice.js';
import { sessionSlice } from './sessionSlice.js';
import { syncSlice } from './syncSlice.js';

// How long subscribers wait for actions marked SHOULD_AUTOBATCH; see publishAccountChange.
const AUTO_BATCH = { type: 'timer', timeout: 1000 };

export const createAppStore = (services, { getTime = Date.now } = {}) =>
  configureStore({
    reducer: {
      account: accountSlice.reducer,
      device: deviceSlice.reducer,
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
    },
    preloadedState: {
      device: {
        ...deviceSlice.getInitialState(),
        today: getToday(getTime()),
        localeSettings: {
          locale: services.locale.getLocale(),
          region: services.locale.getRegion(),
          deviceCurrency: services.locale.getCurrency(),
        },
      },
    },
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: AUTO_BATCH }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // Both checks walk every summary on every action.
        immutableCheck: false,
        serializableCheck: false,
        thunk: {
          extraArgument: {
            ...services,
            getTime,
            deviceRepository: createDeviceRepository(services.storage),
            accountRef: { current: null },
            runSessionChange: createMutex(),
          },
        },
      }),
  });
