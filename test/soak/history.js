// What the users did, recorded from what their screens showed. It reads no
// stamp, version vector or tombstone, so it cannot share a fault with the merge.
//
// Each save appends a unique token to a text field. A record's text therefore
// lists the saves that it contains.

const TEXT_FIELDS = {
  profile: 'terms',
  clients: 'notes',
  documents: 'notes',
};

export const listTokens = (collection, record) =>
  record?.[TEXT_FIELDS[collection]]?.split(' ') ?? [];

export const createHistory = () => {
  let tokenCount = 0;
  const history = {
    /** {collection, id, token} */
    saves: [],
    /** By entry id: {documentId, kind, number?, total?, amounts?, mayBeWithdrawn} */
    entries: new Map(),
    /** Tokens and entry ids that a user had on screen when deleting or replacing them. */
    discardedKeys: new Set(),
    /** By client id: its text after the latest action, or null after a delete. */
    lastClientTexts: new Map(),
    convertedEstimateIds: new Set(),
    renumberedIds: new Set(),
    hasClockChanged: false,

    createToken: () => {
      tokenCount += 1;
      return `save${tokenCount}`;
    },
    recordDiscard: (collection, record) => {
      const entryIds = record.activity?.map(entry => entry.id) ?? [];
      for (const key of [...listTokens(collection, record), ...entryIds]) {
        history.discardedKeys.add(`${record.id} ${key}`);
      }
    },
    wasDiscarded: (recordId, key) =>
      history.discardedKeys.has(`${recordId} ${key}`),
  };
  return history;
};
