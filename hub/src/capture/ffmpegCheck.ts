import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MIN_VERSION = 5.1;

const runProgram = promisify(execFile);

/** A development build has no version number and is accepted. */
function hasSupportedVersion(program: string): Promise<boolean> {
  return runProgram(program, ['-version']).then(
    ({ stdout }) => {
      const version = /^\w+ version n?(\d+\.\d+)/.exec(stdout)?.[1];
      return !version || Number(version) >= MIN_VERSION;
    },
    () => false,
  );
}

/** Throws unless `ffmpeg` and `ffprobe` run, and `ffmpeg` can encode H.264. */
export async function checkFfmpeg(): Promise<void> {
  for (const program of ['ffmpeg', 'ffprobe']) {
    if (!(await hasSupportedVersion(program))) {
      throw new Error(
        `${program} is missing or too old. Install FFmpeg ${MIN_VERSION} or later and put it on PATH.`,
      );
    }
  }
  // Some distributions, such as Fedora, ship FFmpeg without it.
  const { stdout: encoders } = await runProgram('ffmpeg', ['-encoders']);
  if (!encoders.includes('libx264')) {
    throw new Error(
      'ffmpeg lacks the libx264 encoder. Install a build of FFmpeg that has it.',
    );
  }
}
