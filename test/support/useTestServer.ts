import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './testServer';

/** One server for a whole Vitest file: `const server = await useTestServer()` at its top. */
export async function useTestServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
