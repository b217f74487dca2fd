// Jest transforms a lazily imported module synchronously. If that blocks the event
// loop past a server's keep-alive timeout, the next fetch reuses a closed socket.
const fetchWithKeepAlive = global.fetch;

global.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};
