import {
  getDeviceSetting,
  subscribeToDeviceSetting,
} from '../deviceSettings.js';

export const connectivity = {
  subscribe: listener => {
    const notify = () =>
      listener(navigator.onLine && !getDeviceSetting('airplaneMode'));
    const unsubscribe = subscribeToDeviceSetting('airplaneMode', notify);
    window.addEventListener('online', notify);
    window.addEventListener('offline', notify);
    notify();

    return () => {
      unsubscribe();
      window.removeEventListener('online', notify);
      window.removeEventListener('offline', notify);
    };
  },
};

/**
 * Makes requests to `origins` fail in airplane mode. The page and the PDF
 * printer stay reachable, because a phone starts the app and prints offline.
 */
export const blockInAirplaneMode = origins => {
  const fetchFromNetwork = window.fetch;
  window.fetch = async (resource, options) => {
    const { origin } = new URL(resource.url ?? resource, window.location.href);
    if (origins.includes(origin) && getDeviceSetting('airplaneMode')) {
      throw new TypeError('Network request failed');
    }
    return fetchFromNetwork(resource, options);
  };
};
