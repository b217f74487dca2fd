const ignoreMissingUser = error => {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
  return null;
};

export const findUserByEmail = (auth, email) =>
  auth.getUserByEmail(email).catch(ignoreMissingUser);

export const deleteUserIfExists = (auth, uid) =>
  auth.deleteUser(uid).catch(ignoreMissingUser);
