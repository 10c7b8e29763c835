import { spawn } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { TALK_SAMPLE_RATE_HZ } from '@lintel/domain';
import { expect, it, onTestFinished } from 'vitest';
import { openBackchannel } from '../../hub/src/cameras/rtsp/backchannel';

const SERVER_SCRIPT = join(import.meta.dirname, 'onvif_backchannel_server.py');
const CREDENTIALS = { username: 'admin', password: 'p@ss:/?#%0X%41^!' };
const BLOCK_MS = 100;
const BLOCK_SAMPLES = (TALK_SAMPLE_RATE_HZ * BLOCK_MS) / 1000;
const TONE = Int16Array.from(
  { length: TALK_SAMPLE_RATE_HZ },
  (_, index) =>
    8000 * Math.sin((2 * Math.PI * 440 * index) / TALK_SAMPLE_RATE_HZ),
);

async function startGstreamerServer(encoding) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'lintel-talk-'));
  const outputPath = join(outputDirectory, 'backchannel.pcm');
  const { username, password } = CREDENTIALS;
  // The GObject bindings are installed for the system's Python only.
  const server = spawn(
    '/usr/bin/python3',
    [SERVER_SCRIPT, encoding, username, password, outputPath],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  onTestFinished(async () => {
    server.kill();
    await rm(outputDirectory, { recursive: true });
  });
  for await (const port of createInterface(server.stdout)) {
    return {
      url: `rtsp://127.0.0.1:${port}/camera`,
      readSamples: async () =>
        new Int16Array(Uint8Array.from(await readFile(outputPath)).buffer),
    };
  }
  throw new Error("GStreamer's ONVIF server did not start.");
}

it.each(['PCMU', 'PCMA'])(
  "delivers a tone to GStreamer's ONVIF backchannel as %s",
  async encoding => {
    const { url, readSamples } = await startGstreamerServer(encoding);
    const channel = await openBackchannel(url, CREDENTIALS);
    onTestFinished(() => channel.close());

    for (let start = 0; start < TONE.length; start += BLOCK_SAMPLES) {
      channel.writeSamples(TONE.subarray(start, start + BLOCK_SAMPLES));
      // Paces the blocks as a microphone does.
      await sleep(BLOCK_MS);
    }

    await expect.poll(readSamples).toHaveLength(TONE.length);
    const errors = (await readSamples()).map((value, index) =>
      Math.abs(value - TONE[index]),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(128);
  },
);

it("is refused by GStreamer's Digest check with a wrong password", async () => {
  const { url } = await startGstreamerServer('PCMU');

  await expect(
    openBackchannel(url, { ...CREDENTIALS, password: 'wrong' }),
  ).rejects.toMatchObject({ failure: 'wrongPassword' });
});
