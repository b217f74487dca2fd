// Transforming a module, generating data or parsing a PDF can block the event loop
// past a server's keep-alive timeout. The next fetch would then reuse a closed socket.
const fetchWithKeepAlive = global.fetch;

global.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};
