// Switches of the simulated phone. They live in localStorage, so they survive
// an app restart and the dev panel shares them with the framed app.
const DEFAULTS = {
  airplaneMode: false,
  fontScale: 1,
  purchaseOutcome: 'succeed',
  shareResult: 'shared',
};

const toKey = name => `device.${name}`;

export const getDeviceSetting = name =>
  JSON.parse(localStorage.getItem(toKey(name))) ?? DEFAULTS[name];

export const setDeviceSetting = (name, value) => {
  localStorage.setItem(toKey(name), JSON.stringify(value));
  // The browser notifies only the other windows.
  window.dispatchEvent(new StorageEvent('storage', { key: toKey(name) }));
};

export const subscribeToDeviceSetting = (name, listener) => {
  const handleStorage = event => {
    if (event.key === toKey(name)) {
      listener();
    }
  };
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
};
