// A notice is a local value named by its id, so it commits in the same batch as
// the change that caused it.

export const NOTICE_PREFIX = 'syncNotice:';

const RECORD_LABELERS = {
  profile: () => 'Business profile',
  clients: ({ name = 'Deleted client' }) => name,
  documents: ({ type, number }) =>
    `${type === 'invoice' ? 'Invoice' : 'Estimate'} ${number}`,
  prices: ({ description = 'Deleted price' }) => description,
  media: () => 'Picture',
};

export const getNoticeId = (kind, collection, recordId) =>
  `${NOTICE_PREFIX}${kind}:${collection}:${recordId}`;

/** Replaces the record's earlier notice of this kind, unless `details` has an id. */
export const addNotice = (
  transaction,
  kind,
  { collection, record },
  details,
) => {
  const notice = {
    id: getNoticeId(kind, collection, record.id),
    kind,
    collection,
    recordId: record.id,
    recordLabel: RECORD_LABELERS[collection](record),
    createdAt: transaction.getClock().now,
    ...details,
  };
  transaction.setLocal(notice.id, notice);
};

/** One notice for a collection: a record that cannot be read has no label. */
export const addUnreadableNotice = (transaction, collection) => {
  const id = `${NOTICE_PREFIX}unreadable:${collection}`;
  transaction.setLocal(id, {
    id,
    kind: 'unreadable',
    collection,
    recordId: null,
    createdAt: transaction.getClock().now,
  });
};

export const listLostDocuments = transaction =>
  transaction
    .listLocalNames()
    .filter(name => name.startsWith(getNoticeId('lostEdit', 'documents', '')))
    .map(name => transaction.getLocal(name).record);

export const removeNotice = (transaction, kind, collection, recordId) =>
  transaction.setLocal(getNoticeId(kind, collection, recordId), null);

/** A dismissed notice returns when the document changes while still flagged. */
export const updateDuplicateNotice = (transaction, document) => {
  if (document.hasDuplicateNumber && !document.deleted) {
    addNotice(
      transaction,
      'duplicateNumber',
      { collection: 'documents', record: document },
      { clientName: document.clientSnapshot.name },
    );
  } else {
    removeNotice(transaction, 'duplicateNumber', 'documents', document.id);
  }
};
