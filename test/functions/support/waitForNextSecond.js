import { waitUntil } from '../../support/waitUntil.js';

/** Revocation has a resolution of one second, and spares a sign-in of that second. */
export const waitForNextSecond = () => {
  const nextSecond = Math.floor(Date.now() / 1000) + 1;
  return waitUntil(() => Date.now() >= nextSecond * 1000);
};
