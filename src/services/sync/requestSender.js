import isEqual from 'fast-deep-equal';

const isPullOnly = ({ changes, renumberIds, exportEvents }) =>
  [changes, renumberIds, exportEvents].every(items => items.length === 0);

/**
 * Returns `sendRequest(request)` for one run, which resolves to {reply, sentAt,
 * receivedAt}. During a long pull it prefetches the next page while the caller stores
 * this one. A pull changes nothing, so a prefetch that goes unused is just dropped.
 */
export const createRequestSender = ({ api, getTime }) => {
  let prefetch = null;

  const callSync = async request => {
    const sentAt = getTime();
    const reply = await api.sync(request);
    return { reply, sentAt, receivedAt: getTime() };
  };

  const startPrefetch = request => {
    const response = callSync(request);
    // A dropped prefetch must not become an unhandled rejection.
    response.catch(() => {});
    return { request, response };
  };

  return async request => {
    const response = await (isEqual(request, prefetch?.request)
      ? prefetch.response
      : callSync(request));
    const { cursor, hasMore } = response.reply;
    prefetch =
      hasMore && isPullOnly(request)
        ? startPrefetch({ ...request, cursor })
        : null;
    return response;
  };
};
