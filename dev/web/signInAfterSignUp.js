/** Replaces a sign-up's token, which the Auth emulator sometimes issues already revoked. */
export const signInAfterSignUp = auth => ({
  ...auth,
  signInOrCreateAccount: async (email, password) => {
    const result = await auth.signInOrCreateAccount(email, password);
    if (result.isNewAccount) {
      await auth.signInOrCreateAccount(email, password);
    }
    return result;
  },
});
