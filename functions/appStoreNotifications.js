import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { applyReport, getVerifier } from './billing/applyReport.js';
import { logUnlessRefusal } from './lib/logging.js';
import { enforceRateLimit, getCallerAddress } from './lib/rateLimits.js';
import { parseRequest } from './lib/validation.js';

const STORE = 'appStore';

const bodySchema = z.object({ signedPayload: z.string().max(100000) });

const HTTP_STATUS_BY_CODE = {
  'invalid-argument': 400,
  'purchase-invalid': 400,
  'rate-limited': 429,
};

/** App Store Server Notifications V2. Apple retries any reply but a success. */
export const createAppStoreNotifications = (services, options) =>
  onRequest({ ...options, memory: '512MiB' }, async (request, response) => {
    try {
      const { signedPayload } = parseRequest(bodySchema, request.body);
      await enforceRateLimit(services, 'storeNotification', {
        caller: getCallerAddress(request),
      });
      const verifier = getVerifier(services, STORE);
      const report = await verifier.verifyNotification(signedPayload);
      if (report) {
        await applyReport(services, { store: STORE, report });
      }
      response.sendStatus(200);
    } catch (error) {
      logUnlessRefusal(services, 'appStoreNotifications', error);
      response.sendStatus(HTTP_STATUS_BY_CODE[error.code] ?? 500);
    }
  });
