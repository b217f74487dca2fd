import { useSyncExternalStore } from 'react';
import {
  getDeviceSetting,
  setDeviceSetting,
  subscribeToDeviceSetting,
} from '../deviceSettings.js';

export const useDeviceSetting = name => {
  const value = useSyncExternalStore(
    listener => subscribeToDeviceSetting(name, listener),
    () => getDeviceSetting(name),
  );
  return [value, nextValue => setDeviceSetting(name, nextValue)];
};
