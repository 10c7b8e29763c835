import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../dev/network/freePort';
import { probeTracks } from '../../hub/src/capture/captureArguments';
import { startProcess } from './childProcess';
import { waitForPort, waitUntil } from './waitUntil';

const PROBE_TIMEOUT_MS = 10_000;

/** MediaMTX with RTSP over TCP on loopback. `settings` can enable its other protocols. */
export async function startMediamtx(settings: Record<string, unknown> = {}) {
  const rtspPort = await findFreePort();
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-mediamtx-'));
  const configPath = path.join(directory, 'mediamtx.yml');
  const config = {
    logLevel: 'error',
    rtspAddress: `127.0.0.1:${rtspPort}`,
    rtspTransports: ['tcp'],
    rtmp: false,
    srt: false,
    hls: false,
    webrtc: false,
    paths: { all_others: {} },
    ...settings,
  };
  await writeFile(configPath, JSON.stringify(config));
  const mediamtx = await startProcess('mediamtx', [configPath], {
    cwd: directory,
    stdio: ['ignore', 2, 2],
  });
  await waitForPort(rtspPort);

  return {
    pid: mediamtx.pid,
    rtspPort,
    getStreamUrl: (name: string) => `rtsp://127.0.0.1:${rtspPort}/${name}`,
    async close() {
      await mediamtx.close();
      await rm(directory, { recursive: true });
    },
  };
}

/** `args` are FFmpeg's inputs and codecs. Resolves once the stream can be read. */
export async function publishStream(
  url: string,
  args: string[],
  readUrl = url,
) {
  const publisher = await startProcess('ffmpeg', [
    ...['-v', 'fatal', ...args],
    ...['-f', 'rtsp', '-rtsp_transport', 'tcp', url],
  ]);
  await waitUntil('the stream is published', () =>
    probeTracks(readUrl, AbortSignal.timeout(PROBE_TIMEOUT_MS)).catch(
      () => null,
    ),
  );
  return publisher;
}
