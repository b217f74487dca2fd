import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A Park-Miller generator. The seed is hashed, so consecutive seeds are unrelated. */
export const createRandom = seed => {
  const digest = createHash('sha256').update(String(seed)).digest();
  let state = (digest.readUInt32BE() % (MODULUS - 1)) + 1;

  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (min, max) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    /** Returns undefined if `items` is empty. */
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
};
