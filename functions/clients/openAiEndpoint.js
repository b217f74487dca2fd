import { setTimeout as sleep } from 'node:timers/promises';

import { UserFacingError } from '@chalkbill/core';

const DEFAULT_TIMEOUT_MS = 50000;
const RETRY_DELAY_MS = 500;

const isRetryable = ({ status, code }) =>
  status === undefined ||
  status >= 500 ||
  (status === 429 && code !== 'insufficient_quota');

const sendWithRetry = async (sendRequest, signal) => {
  try {
    return await sendRequest();
  } catch (error) {
    if (signal.aborted || !isRetryable(error)) {
      throw error;
    }
    await sleep(RETRY_DELAY_MS);
    return sendRequest();
  }
};

/**
 * An OpenAI-compatible endpoint. `getConfig` returns `{baseUrl, apiKey, model}`
 * and is called on use. `timeoutMs` is one deadline for all attempts.
 */
export const createOpenAiEndpoint = (
  getConfig,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) => ({
  /** `callClient(client, {model, signal})` makes one call of the `openai` client. */
  async request(callClient) {
    const { baseUrl, apiKey, model } = getConfig();
    if (!baseUrl) {
      // The client would otherwise default to OpenAI's own service.
      throw new Error('config.baseUrl is required.');
    }
    const { OpenAI } = await import('openai');
    // The client's own retries obey any Retry-After, past the deadline.
    const client = new OpenAI({
      baseURL: baseUrl,
      apiKey,
      maxRetries: 0,
      logLevel: 'off',
    });
    const signal = AbortSignal.timeout(timeoutMs);

    try {
      return await sendWithRetry(
        () => callClient(client, { model, signal }),
        signal,
      );
    } catch (error) {
      if (signal.aborted) {
        throw new UserFacingError(
          'timeout',
          'The AI took too long to answer. Try again.',
          { cause: error },
        );
      }
      throw new UserFacingError(
        'model-unavailable',
        "The AI isn't available right now. Try again in a moment.",
        { cause: error },
      );
    }
  },
});
