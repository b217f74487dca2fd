// The SDK retries ABORTED with jittered back-off; its default of 5 attempts is
// too few for a burst of calls on one document.
const MAX_ATTEMPTS = 10;

export const runTransaction = (firestore, update) =>
  firestore.runTransaction(update, { maxAttempts: MAX_ATTEMPTS });
