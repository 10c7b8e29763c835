import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

interface ProbedTrack {
  codec_type: string;
  codec_name: string;
  codec_tag_string: string;
  width: number;
  duration: string;
  nb_read_frames: string;
}

/** Decodes a file or a URL with ffprobe, for at most `durationSec`. */
export async function decodeMedia(input: string, durationSec = 600) {
  const { stdout, stderr } = await promisify(execFile)('ffprobe', [
    ...['-v', 'error', '-count_frames', '-read_intervals', `%+${durationSec}`],
    ...['-show_streams', '-of', 'json', input],
  ]);
  const tracks: ProbedTrack[] = JSON.parse(stdout).streams;
  const video = tracks.find(track => track.codec_type === 'video');
  return {
    errors: stderr,
    videoTag: video?.codec_tag_string,
    audioCodec:
      tracks.find(track => track.codec_type === 'audio')?.codec_name ?? null,
    width: video?.width,
    frameCount: Number(video?.nb_read_frames),
    durationSec: Number(video?.duration),
  };
}
