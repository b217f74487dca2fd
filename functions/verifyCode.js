import { randomBytes } from 'node:crypto';

import { verifyCodeRequestSchema } from '@chalkbill/core';

import { ensureMarker, getMarkerRef } from './lib/accounts.js';
import { consumeCode } from './lib/codes.js';
import { findUserByEmail } from './lib/users.js';

// The suffix satisfies any character-class policy that the project enforces.
const createRandomPassword = () =>
  `${randomBytes(32).toString('base64url')}aA1!`;

/**
 * Anyone can register a password for an address that is not theirs. When the
 * address's owner first proves it, every earlier way in is closed.
 */
const claimUnverifiedAccount = async (services, user) => {
  const { auth, firestore } = services;
  const { uid, email, providerData } = user;
  await auth.updateUser(uid, {
    // Restated, so that a concurrent change of address is not marked verified.
    email,
    emailVerified: true,
    // Unlinking the password provider would also remove the address.
    password: createRandomPassword(),
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter(providerId => providerId !== 'password'),
  });
  await auth.revokeRefreshTokens(uid);

  // Firestore's rules cannot see a revocation, so they read it from the marker.
  const { tokensValidAfterTime } = await auth.getUser(uid);
  await ensureMarker(services, uid);
  await getMarkerRef(firestore, uid).update({
    minAuthTime: Date.parse(tokensValidAfterTime) / 1000,
  });
};

export const verifyCode = {
  access: 'public',
  schema: verifyCodeRequestSchema,
  handler: async ({ data: { email, code }, services }) => {
    const { auth } = services;
    await consumeCode(services, { email, code, purpose: 'signIn' });

    const existingUser = await findUserByEmail(auth, email);
    const user =
      existingUser ?? (await auth.createUser({ email, emailVerified: true }));
    if (!user.emailVerified) {
      await claimUnverifiedAccount(services, user);
    }
    return {
      token: await auth.createCustomToken(user.uid),
      isNewAccount: existingUser === null,
      wasPasswordRemoved: !user.emailVerified,
    };
  },
};
