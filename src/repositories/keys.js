export const DEVICE_KEY = 'device';

export const createAccountKeys = uid => {
  const prefix = `account/${encodeURIComponent(uid)}/`;
  return {
    prefix,
    formatVersion: `${prefix}formatVersion`,
    manifest: `${prefix}manifest`,
    indexPrefix: `${prefix}index/`,
    getRecordKey: (collection, id) => `${prefix}record/${collection}/${id}`,
    getIndexKey: (collection, pageId) =>
      `${prefix}index/${collection}/${pageId}`,
    getRollupKey: currency => `${prefix}index/rollup/${currency}`,
    getQueueKey: pageId => `${prefix}queue/${pageId}`,
    getLocalKey: name => `${prefix}local/${name}`,
  };
};

export const getQuarantineKey = key => `quarantine/${key}`;

export const listKeySuffixes = (allKeys, prefix) =>
  allKeys
    .filter(key => key.startsWith(prefix))
    .map(key => key.slice(prefix.length));
