// A test that keeps its thread busy misses the emulator's closing of an idle connection, and its
// next request would fail on that connection.
const nodeFetch = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
