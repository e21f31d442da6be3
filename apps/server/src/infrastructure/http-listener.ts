import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { StartupError } from './startup-error.ts';

/** Longer than a load balancer's usual 60 s, so that it never reuses a connection which the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpListener {
  port: number;
  /** Stops accepting connections and waits for requests in progress. */
  close: () => Promise<void>;
}

async function closeServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now. A busy one would stay open for `KEEP_ALIVE_TIMEOUT_MS`.
  const idleCheckTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheckTimer);
}

/** Port 0 selects a free port. Without `host`, the listener accepts connections on every interface. */
export async function startHttpListener(handler: RequestListener, port: number, host?: string): Promise<HttpListener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, handler).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on port ${port} (${String(error)}). Check PORT.`);
  }
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error(`Expected a TCP address, received ${address}`);
  return { port: address.port, close: () => closeServer(server) };
}
