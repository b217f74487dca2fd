import { onRequest } from 'firebase-functions/https';

import { enforceRateLimit, getCallerAddress } from '../lib/rateLimits.js';
import { deletionEmailPage } from './deletionPages.js';
import { privacyPage } from './privacyPage.js';
import { PAGE_HEADERS, renderPage } from './renderPage.js';
import { submitDeletionForm } from './submitDeletionForm.js';
import { termsPage } from './termsPage.js';
import { toErrorResponse } from './toErrorResponse.js';

const MAX_FORM_BYTES = 2000;

const PAGES = [privacyPage, termsPage, deletionEmailPage];

const errorPage = { title: "That didn't work", content: '<p>{{error}}</p>' };

const routeRequest = async (services, request) => {
  if (request.rawBody?.length > MAX_FORM_BYTES) {
    return { status: 413, error: "That's too large to send." };
  }
  await enforceRateLimit(services, 'pages', {
    caller: getCallerAddress(request),
  });

  const page = PAGES.find(({ path }) => request.path.endsWith(`/${path}`));
  if (!page) {
    return { status: 404, error: 'There is no page at this address.' };
  }
  if (page === deletionEmailPage && request.method === 'POST') {
    return submitDeletionForm(services, request);
  }
  return { page };
};

/** The privacy policy, the terms and the web form for deleting an account. */
export const createPages = (services, options) =>
  onRequest(
    { ...options, timeoutSeconds: 540, memory: '512MiB' },
    async (request, response) => {
      const {
        status = 200,
        page = errorPage,
        ...view
      } = await routeRequest(services, request).catch(error =>
        toErrorResponse(services, error),
      );
      const operator = services.settings.getOperator();
      response
        .status(status)
        .set(PAGE_HEADERS)
        .send(renderPage(page, { ...view, operator }));
    },
  );
