import type { AddressInfo } from 'node:net';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type PreviewServer,
  type ServerOptions,
  type ViteDevServer,
} from 'vite';
import { findFreePort } from '../network/freePort';
import { createViteConfig } from './viteConfig';

interface AppServer {
  /** Pass it to `createAppUrl`. It names `localhost`, because passkeys reject IP addresses. */
  origin: string;
  close(): Promise<void>;
}

async function createListenOptions(port?: number): Promise<ServerOptions> {
  const host = '127.0.0.1';
  return { host, port: port ?? (await findFreePort()) };
}

function describeServer(server: ViteDevServer | PreviewServer): AppServer {
  const { port } = server.httpServer!.address() as AddressInfo;
  return { origin: `http://localhost:${port}`, close: () => server.close() };
}

/** Serves the app from source, with hot reloading. A busy `port` gives way to the next free one. */
export async function startAppDevServer(port?: number): Promise<AppServer> {
  const server = await createServer({
    ...createViteConfig('development'),
    server: await createListenOptions(port),
  });
  return describeServer(await server.listen());
}

export async function buildApp(outputDirectory: string): Promise<void> {
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: outputDirectory, emptyOutDir: true },
    }),
  );
}

/** Serves the output of `buildApp`. */
export async function serveBuiltApp(
  outputDirectory: string,
): Promise<AppServer> {
  const server = await preview({
    ...createViteConfig('production'),
    build: { outDir: outputDirectory },
    preview: await createListenOptions(),
  });
  return describeServer(server);
}
