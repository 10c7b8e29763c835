import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MIN_VERSION = 5.1;

/** Throws unless `ffmpeg` and `ffprobe` run. A development build has no version number and is accepted. */
export async function checkFfmpeg(): Promise<void> {
  for (const program of ['ffmpeg', 'ffprobe']) {
    const isUsable = await promisify(execFile)(program, ['-version']).then(
      ({ stdout }) => {
        const version = /version n?(\d+\.\d+)/.exec(stdout)?.[1];
        return !version || Number(version) >= MIN_VERSION;
      },
      () => false,
    );
    if (!isUsable) {
      throw new Error(
        `${program} is missing or too old. Install FFmpeg 5.1 or later and put it on PATH.`,
      );
    }
  }
}
