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

/** Delivers the app's next POST whose URL matches `urlPattern`, and fails it as if its response had been lost. */
export function dropNextResponse(urlPattern) {
  const deliverRequest = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    if (init.method !== 'POST' || !urlPattern.test(url)) return deliverRequest(url, init);
    globalThis.fetch = deliverRequest;
    await deliverRequest(url, init);
    throw new TypeError('Network request failed');
  };
}

/** Fails the app's requests whose URL matches `urlPattern` before they reach the server. Returns the undo function. */
export function failRequests(urlPattern) {
  const deliverRequest = globalThis.fetch;
  let isFailing = true;
  globalThis.fetch = (url, init) =>
    isFailing && urlPattern.test(url)
      ? Promise.reject(new TypeError('Network request failed'))
      : deliverRequest(url, init);
  return () => {
    isFailing = false;
  };
}
