import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LENGTH, UserFacingError } from '@chalkbill/core';

import { MailError } from '../clients/mailer.js';
import { MINUTE_MS } from './durations.js';
import { hashKey } from './hash.js';
import { runTransaction } from './transactions.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPTS = 5;

// A code is valid only for the purpose that its email names.
const MESSAGES_BY_PURPOSE = {
  signIn: {
    subject: 'is your Chalkbill code',
    instruction: 'Enter this code in Chalkbill:',
  },
  deleteAccount: {
    subject: 'is your code to delete your Chalkbill account',
    instruction:
      'Enter this code to delete your Chalkbill account and everything in it:',
  },
};

const getCodeRef = (firestore, { email, purpose }) =>
  firestore.collection('codes').doc(hashKey(purpose, email));

// Keyed, because an unkeyed hash of six digits is reversed by trying them all.
const hashCode = (settings, { email, code }) =>
  createHmac('sha256', settings.getHashKey())
    .update(`${code}:${email}`)
    .digest();

const toDeliveryError = error =>
  error.outcome === 'recipientRefused'
    ? new UserFacingError(
        'recipient-refused',
        "We couldn't deliver to that address. Check it and try again.",
      )
    : new UserFacingError(
        'send-failed',
        "We couldn't send the code. Try again in a moment.",
        { cause: error },
      );

/** Emails a new code, which replaces any earlier one for `email` and `purpose`. */
export const issueCode = async (services, { email, purpose }) => {
  const { firestore, mailer, settings, now } = services;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = now() + CODE_LIFETIME_MINUTES * MINUTE_MS;
  await getCodeRef(firestore, { email, purpose }).set({
    hash: hashCode(settings, { email, code }),
    attemptCount: 0,
    expiresAt,
    deleteAt: new Date(expiresAt),
  });

  const { subject, instruction } = MESSAGES_BY_PURPOSE[purpose];
  try {
    await mailer.sendMail({
      fromName: 'Chalkbill',
      to: email,
      subject: `${code} ${subject}`,
      text: [
        instruction,
        code,
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (error) {
    throw error instanceof MailError ? toDeliveryError(error) : error;
  }
};

/** Uses up a code. Wrong, expired and absent codes all throw the same error. */
export const consumeCode = async (services, { email, purpose, code }) => {
  const { firestore, settings, now } = services;
  const codeRef = getCodeRef(firestore, { email, purpose });
  const hash = hashCode(settings, { email, code });

  // Returns rather than throws, since a throw would roll back the attempt count.
  const isValid = await runTransaction(firestore, async transaction => {
    const stored = (await transaction.get(codeRef)).data();
    if (!stored || stored.expiresAt <= now()) {
      return false;
    }
    const isMatch = timingSafeEqual(stored.hash, hash);
    const attemptCount = stored.attemptCount + 1;
    if (isMatch || attemptCount >= MAX_CODE_ATTEMPTS) {
      transaction.delete(codeRef);
    } else {
      transaction.update(codeRef, { attemptCount });
    }
    return isMatch;
  });

  if (!isValid) {
    throw new UserFacingError(
      'invalid-code',
      'That code is wrong or has expired. Check it, or ask for a new one.',
    );
  }
};
