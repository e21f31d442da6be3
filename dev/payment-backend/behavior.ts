/** How the fake misbehaves. */
export interface Behavior {
  /**
   * `send` delivers a callback before the response, and redelivers it until the API accepts it. `repeat` delivers it
   * three times at once. `hold` keeps it for `takeHeldCallbacks`, to delay or reorder it.
   */
  callbacks: 'send' | 'repeat' | 'hold' | 'drop';
  /**
   * `pending` answers with the state from before the request took effect, so only a callback or a status request
   * reveals the result. `reset` and `timeout` process the request, then close the connection or never answer.
   * `unavailable` (the contract's 503) and `gatewayError` (a proxy's 502) do not process it.
   */
  responses: 'normal' | 'pending' | 'reset' | 'timeout' | 'unavailable' | 'gatewayError';
}

export const NORMAL_BEHAVIOR: Behavior = { callbacks: 'send', responses: 'normal' };
