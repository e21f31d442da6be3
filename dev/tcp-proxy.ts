import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { z } from 'zod';

const LOOPBACK_HOST = '127.0.0.1';
const POSTGRESQL_PORT = 5432;

export interface TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url: string;
  /** Resets the open connections, and accepts new ones. */
  resetConnections: () => void;
  /** Resets the open connections, and refuses new ones until `start` is called. */
  stop: () => Promise<void>;
  start: () => Promise<void>;
}

/** Forwards a loopback port to the host of `targetUrl`, so that an outage can be staged without touching that host. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect({ host: target.hostname, port: Number(target.port || defaultPort), noDelay: true });
    const closeBothSockets = (): void => {
      clientSockets.delete(clientSocket);
      clientSocket.destroySoon();
      targetSocket.destroySoon();
    };
    clientSockets.add(clientSocket);
    for (const socket of [clientSocket, targetSocket])
      socket.on('error', closeBothSockets).on('close', closeBothSockets);
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  });

  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());

  function resetConnections(): void {
    for (const socket of clientSockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(targetUrl), { hostname: LOOPBACK_HOST, port }).href,
    resetConnections,
    async stop() {
      const closed = once(server.close(), 'close');
      resetConnections();
      await closed;
    },
    async start() {
      await once(server.listen(port, LOOPBACK_HOST), 'listening');
    },
  };
}

export function startDatabaseProxy(databaseUrl: string): Promise<TcpProxy> {
  return startTcpProxy(databaseUrl, POSTGRESQL_PORT);
}
