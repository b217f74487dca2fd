import { GrpcStatus } from 'firebase-admin/firestore';

const isClosedTransactionError = error =>
  error.code === GrpcStatus.INVALID_ARGUMENT &&
  error.details === 'Transaction is invalid or closed.';

const rethrowAsAborted = error => {
  if (isClosedTransactionError(error)) {
    error.code = GrpcStatus.ABORTED;
  }
  throw error;
};

/**
 * After a lock timeout, the SDK repeats the read with the aborted transaction's
 * id. It recognizes Firestore's reply, "transaction has expired", and starts a
 * new attempt. The emulator's reply has another message, which it treats as fatal.
 */
export const retryClosedTransactions = firestore => {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction(
      transaction => update(transaction).catch(rethrowAsAborted),
      options,
    );
};
