import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ensureModelFile } from './modelFiles';

const CONTENT = 'model weights';

async function startPublisher(
  listener: RequestListener = (_, response) => response.end(CONTENT),
) {
  const handleRequest = vi.fn(listener);
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const modelDirectory = await mkdtemp(join(tmpdir(), 'lintel-models-'));
  onTestFinished(async () => {
    server.close().closeAllConnections();
    await rm(modelDirectory, { recursive: true });
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const model = {
    name: 'model.onnx',
    publisherBaseUrl: url,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
  };
  return { model, modelDirectory, url, handleRequest };
}

test('downloads a missing model once', async () => {
  const { model, modelDirectory, handleRequest } = await startPublisher();
  await ensureModelFile(model, { modelDirectory });
  const path = await ensureModelFile(model, { modelDirectory });
  expect(await readFile(path, 'utf8')).toBe(CONTENT);
  expect(handleRequest).toHaveBeenCalledOnce();
});

test('downloads from modelBaseUrl in place of the publisher', async () => {
  const { model, modelDirectory, url, handleRequest } = await startPublisher();
  await ensureModelFile(model, {
    modelDirectory,
    modelBaseUrl: `${url}/mirror/`,
  });
  expect(handleRequest.mock.calls.map(([request]) => request.url)).toEqual([
    '/mirror/model.onnx',
  ]);
});

test('replaces a corrupt copy', async () => {
  const { model, modelDirectory } = await startPublisher();
  await writeFile(join(modelDirectory, model.name), 'model wei');
  const path = await ensureModelFile(model, { modelDirectory });
  expect(await readFile(path, 'utf8')).toBe(CONTENT);
});

test.each<[string, RequestListener]>([
  ['has SHA-256', (_, response) => response.end('other weights')],
  ['status 404', (_, response) => response.writeHead(404).end()],
  ['is unreachable', request => request.socket.destroy()],
])(
  'stores nothing when the download fails with "%s"',
  async (message, listener) => {
    const { model, modelDirectory } = await startPublisher(listener);
    await expect(ensureModelFile(model, { modelDirectory })).rejects.toThrow(
      message,
    );
    expect(await readdir(modelDirectory)).toEqual([]);
  },
);

test('abandons a stalled download when the signal aborts', async () => {
  const controller = new AbortController();
  const { model, modelDirectory } = await startPublisher(() =>
    controller.abort(),
  );
  await expect(
    ensureModelFile(model, { modelDirectory, signal: controller.signal }),
  ).rejects.toThrow('download failed');
});
