import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Room for a mass reconnect of hubs. The kernel caps it at net.core.somaxconn. */
const LISTEN_BACKLOG = 4096;
const DRAIN_TIMEOUT_MS = 5000;
const DRAIN_POLL_INTERVAL_MS = 20;

/** Resolves to the bound port. */
export async function listen(
  server: Server,
  host: string,
  port: number,
): Promise<number> {
  await once(
    server.listen({ host, port, backlog: LISTEN_BACKLOG }),
    'listening',
  );
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections and gives requests in flight DRAIN_TIMEOUT_MS to finish. */
export async function drainServer(server: Server): Promise<void> {
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    DRAIN_POLL_INTERVAL_MS,
  );
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await new Promise(resolve => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
