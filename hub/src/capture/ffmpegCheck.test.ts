import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkFfmpeg } from './ffmpegCheck';

async function installPrograms(output: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-ffmpeg-'));
  for (const name of ['ffmpeg', 'ffprobe']) {
    const script = `#!/bin/sh\necho '${output}'\n`;
    await writeFile(path.join(directory, name), script, { mode: 0o700 });
  }
  vi.stubEnv('PATH', directory);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(directory, { recursive: true });
  });
}

test.each(['5.1.6-0+deb12u1', 'n9.0.2', 'N-120000-gabcdef'])(
  'accepts version %s',
  async version => {
    await installPrograms(`ffmpeg version ${version} libx264`);

    await expect(checkFfmpeg()).resolves.toBeUndefined();
  },
);

test.each([
  ['ffmpeg version 4.4.2 libx264', /too old/],
  ['ffmpeg version 7.1 libopenh264', /lacks the libx264 encoder/],
])('refuses %s', async (output, expectedMessage) => {
  await installPrograms(output);

  await expect(checkFfmpeg()).rejects.toThrow(expectedMessage);
});
