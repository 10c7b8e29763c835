import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

test('PUBLIC_URL serves a page that names the address to enter in the app', async () => {
  const response = await fetch(server.url);
  expect(response.headers.get('Content-Type')).toContain('text/html');
  expect(await response.text()).toContain(`<strong>${server.url}</strong>`);
});
