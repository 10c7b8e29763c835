import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import type { CameraState } from './cameraContext';

interface LoopbackListener {
  /** Host and port. */
  authority: string;
  dropConnections(): void;
  close(): Promise<void>;
}

/** While the camera is unplugged it resets connections but keeps its port, which another process could otherwise take. */
export async function listenOnLoopback(
  server: Server,
  state: CameraState,
  port = 0,
): Promise<LoopbackListener> {
  const sockets = new Set<Socket>();
  const dropConnections = (): void =>
    sockets.forEach(socket => socket.destroy());

  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!state.pluggedIn) {
      socket.resetAndDestroy();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    authority: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections,
    async close() {
      dropConnections();
      await new Promise(resolve => server.close(resolve));
    },
  };
}
