import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

interface NetworkLink {
  /** Reaches the server only while the link is up. */
  serverUrl: string;
  close(): void;
}

/** A TCP proxy that stands for a hub's connection to the internet. */
export async function startNetworkLink(
  serverUrl: string,
  isUp: () => boolean,
): Promise<NetworkLink> {
  const { hostname: host, port } = new URL(serverUrl);
  const proxy = createServer({ noDelay: true }, socket => {
    if (isUp()) {
      const upstream = connect({ host, port: Number(port), noDelay: true });
      pipeline(socket, upstream, socket, () => {});
    } else {
      socket.resetAndDestroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    serverUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close(),
  };
}
