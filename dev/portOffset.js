import StartupError from './launcher/StartupError.js';

export const DEV_PORT_OFFSET = 0;
// Differs from the dev stack's, so that `npm test` runs beside `npm run dev`.
export const TEST_PORT_OFFSET = 100;

const MAX_PORT_OFFSET = 50000;

export const readPortOffset = defaultOffset => {
  const text = process.env.DEV_PORT_OFFSET || String(defaultOffset);
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
    throw new StartupError(
      `DEV_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got "${text}".`,
    );
  }
  return Number(text);
};
