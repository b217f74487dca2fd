import { urls } from './stack.js';

// Chromium logs every HTTP error status, and Auth and the callables answer a
// wrong password or a used-up allowance with one. A 500 is still an error.
const isRefusedRequest = message =>
  /^Failed to load resource: .* status of (?!500)/.test(message.text()) &&
  [urls.auth, urls.functions].some(origin =>
    message.location().url.startsWith(origin),
  );

/** Collects a page's console errors and uncaught exceptions. */
export const watchConsoleErrors = page => {
  const errors = [];
  const allowedPatterns = [];

  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !isRefusedRequest(message)) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });

  return {
    allowConsoleError: pattern => allowedPatterns.push(pattern),
    listConsoleErrors: () =>
      errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      ),
  };
};
