import type { Server } from 'node:http';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type ViteDevServer,
} from 'vite';
import { findFreePort } from '../network/freePort';
import { createViteConfig } from './viteConfig';

export const APP_DEV_PATH = '/app';

/** Its `middlewares` serve the app from source at APP_DEV_PATH, with hot reloading through `httpServer`. */
export function createAppDevServer(httpServer: Server): Promise<ViteDevServer> {
  return createServer({
    ...createViteConfig('development'),
    base: `${APP_DEV_PATH}/`,
    server: { middlewareMode: true, ws: { server: httpServer } },
  });
}

export async function buildApp(outputDirectory: string): Promise<void> {
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: outputDirectory, emptyOutDir: true },
    }),
  );
}

/** Serves the output of `buildApp`. The origin names `localhost`, because passkeys reject IP addresses. */
export async function serveBuiltApp(
  outputDirectory: string,
): Promise<{ origin: string; close(): Promise<void> }> {
  const port = await findFreePort();
  const server = await preview({
    ...createViteConfig('production'),
    build: { outDir: outputDirectory },
    preview: { host: '127.0.0.1', port, strictPort: true },
  });
  return { origin: `http://localhost:${port}`, close: () => server.close() };
}
