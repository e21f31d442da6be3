import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { promisify } from 'node:util';
import { StartupError } from './startup-error.ts';

/** Longer than a load balancer's usual 60 s, so that it never reuses a connection which the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpListener {
  port: number;
  /** Stops accepting connections and waits for requests in progress. */
  close: () => Promise<void>;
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
  return { port: address.port, close: promisify(server.close.bind(server)) };
}
