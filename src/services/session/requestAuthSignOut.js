/**
 * Does not wait: on a hanging connection the auth SDK takes a minute to answer.
 * Until it has signed out, `signedOutUid` keeps its user from reopening the
 * account, and each launch tries again.
 */
export const requestAuthSignOut = auth => {
  Promise.allSettled([auth.signOut()]);
};
