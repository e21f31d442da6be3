/**
 * Holds the app's requests whose URL matches `urlPattern`, and returns them as they are made. Call it after
 * `launchApp`. A request reaches the server only when its `release` is called.
 */
export function holdRequests(urlPattern) {
  const deliverRequest = globalThis.fetch;
  const requests = [];
  globalThis.fetch = async (url, init) => {
    if (urlPattern.test(url)) {
      await new Promise((release, reject) => {
        requests.push({ url, signal: init.signal, release });
        init.signal.addEventListener('abort', () => reject(init.signal.reason));
      });
    }
    return deliverRequest(url, init);
  };
  return requests;
}
