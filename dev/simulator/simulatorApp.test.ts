import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { drainServer, listen } from '../../server/src/http/listen';
import { createSimulatorApp } from './simulatorApp';

const server = createServer(
  await createSimulatorApp({
    serveApp: (_request, response) => response.send('the app'),
    getState: async () => ({ mails: [] }),
    uploadDirectory: '',
    cameras: [],
  }),
);
const origin = `http://127.0.0.1:${await listen(server, '127.0.0.1', 0)}`;
afterAll(() => drainServer(server));

test("serves the app from the page's own origin", async () => {
  const response = await fetch(`${origin}/app/`);
  expect(await response.text()).toBe('the app');
});

test.each([
  ['same-origin', 200],
  ['cross-site', 403],
])('answers a %s request for the inbox with %i', async (site, status) => {
  const response = await fetch(`${origin}/api/state`, {
    headers: { 'Sec-Fetch-Site': site },
  });
  expect(response.status).toBe(status);
});
