import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { createServer } from 'node:tls';
import { expect, it, onTestFinished } from 'vitest';
import { addCredentialsToUrl } from '../../hub/src/cameras/credentials';
import { probeCamera } from '../../hub/src/cameras/probeCamera';
import { probeTracks } from '../../hub/src/capture/captureArguments';
import { startTestCamera } from '../support/cameras';

const OPENSSL_ARGS =
  'req -x509 -newkey rsa:2048 -nodes -subj /CN=camera -keyout -';

/** Serves `plainUrl` over TLS with a self-signed certificate, and returns its new URL. */
async function startTlsProxy(plainUrl) {
  const { protocol, port, pathname } = new URL(plainUrl);
  const pem = execFileSync('openssl', OPENSSL_ARGS.split(' '), {
    stdio: 'pipe',
  });
  const proxy = createServer({ key: pem, cert: pem }, socket =>
    pipeline(socket, connect(Number(port), '127.0.0.1'), socket, () => {}),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  return `${protocol.replace(':', 's:')}//127.0.0.1:${proxy.address().port}${pathname}`;
}

it('probes an rtsps stream', async () => {
  const { login, mainStreamUrl } = await startTestCamera();
  const address = await startTlsProxy(mainStreamUrl);

  const { connection } = await probeCamera({ ...login, address });

  expect(connection).toMatchObject({
    mainStreamUrl: address,
    features: { talk: true },
  });
});

it('opens an rtsps stream in FFmpeg', async ({ signal }) => {
  const { login, mainStreamUrl } = await startTestCamera();
  const url = addCredentialsToUrl(await startTlsProxy(mainStreamUrl), login);

  const { video } = await probeTracks(url, signal);

  expect(video?.codec_name).toBe('h264');
});

it('probes an ONVIF camera over HTTPS', async () => {
  const { login, onvifUrl } = await startTestCamera({
    model: 'reolinkFloodlight',
  });
  const address = await startTlsProxy(onvifUrl);

  const { connection } = await probeCamera({ ...login, address });

  expect(connection).toMatchObject({
    onvifUrl: address,
    features: { light: true },
  });
});
