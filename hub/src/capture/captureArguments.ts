import { z } from 'zod';
import {
  getRtspInputArguments,
  readOutput,
  startFfmpeg,
} from './ffmpegProcess';
import { VIDEO_TIMESCALE } from './mp4/types';

const probeResultSchema = z.object({
  streams: z.array(
    z.object({
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      profile: z.string().optional(),
      channels: z.int().optional(),
      start_time: z.string().optional(),
    }),
  ),
});
type ProbedTrack = z.infer<typeof probeResultSchema>['streams'][number];

export type VideoCodec = 'h264' | 'hevc';

interface SourceTracks {
  video: ProbedTrack | undefined;
  audio: ProbedTrack | undefined;
}

/** `frag_discont` keeps the source's timestamps, which synchronize the two outputs. */
const MP4_OUTPUT = [
  ...['-f', 'mp4', '-flush_packets', '1', '-map_metadata', '-1'],
  ...['-movflags', 'empty_moov+default_base_moof+frag_discont+skip_trailer'],
  ...['-use_editlist', '1', '-avoid_negative_ts', 'make_non_negative'],
];

const H264_ENCODER = [
  ...['-c:v', 'libx264', '-preset', 'superfast', '-tune', 'zerolatency'],
  ...['-vf', "scale=-2:'min(480,2*trunc(ih/2))'", '-pix_fmt', 'yuv420p'],
  ...['-maxrate', '600k', '-bufsize', '600k', '-g', '30', '-sc_threshold', '0'],
  ...['-fps_mode', 'passthrough', '-enc_time_base', `1:${VIDEO_TIMESCALE}`],
];

/** An AAC frame lasts 128 ms at G.711's 8 kHz, which would delay live audio behind its video. */
const AAC_ENCODER = [
  ...['-c:a', 'aac', '-aac_coder', 'fast'],
  ...['-ar', '32000', '-ac', '1', '-b:a', '32k'],
];

export async function probeTracks(
  url: string,
  signal: AbortSignal,
): Promise<SourceTracks> {
  const args = [
    ...['-analyzeduration', '1000000', '-fpsprobesize', '0'],
    ...['-show_streams', '-of', 'json'],
    ...getRtspInputArguments(url),
  ];
  const output = await readOutput(startFfmpeg('ffprobe', args, signal));
  const { streams } = probeResultSchema.parse(JSON.parse(output.toString()));
  const tracks = streams.filter(track => track.codec_name);
  return {
    video: tracks.find(track => track.codec_type === 'video'),
    // A muted camera can announce a track and send nothing, which FFmpeg would wait 10 s for.
    audio: tracks.find(
      track => track.codec_type === 'audio' && track.start_time,
    ),
  };
}

function getVideoCodecArguments(
  track: ProbedTrack | undefined,
  copiedCodecs: VideoCodec[],
): string[] {
  const codec = copiedCodecs.find(name => name === track?.codec_name);
  // Apple's players accept H.265 only as `hvc1`.
  return codec
    ? ['-c:v', 'copy', '-tag:v', codec === 'hevc' ? 'hvc1' : 'avc1']
    : H264_ENCODER;
}

function getAudioOutputArguments(track: ProbedTrack): string[] {
  const { codec_name: codecName, profile, channels = 0 } = track;
  const canCopy = codecName === 'aac' && profile === 'LC' && channels <= 2;
  return [
    ...['-map', '0:a:0', ...(canCopy ? ['-c:a', 'copy'] : AAC_ENCODER)],
    ...[...MP4_OUTPUT, '-frag_duration', '50000', 'pipe:3'],
  ];
}

/**
 * Video goes to stdout, one fragment a frame, and audio to `pipe:3`. With separate
 * muxers, late or missing audio cannot hold video back.
 */
export function getCaptureArguments(
  url: string,
  { video, audio }: SourceTracks,
  copiedCodecs: VideoCodec[],
): string[] {
  return [
    ...['-nostdin', '-analyzeduration', '10000000', '-probesize', '16M'],
    ...['-fpsprobesize', '0', '-thread_type', 'slice'],
    ...['-allowed_media_types', audio ? 'video+audio' : 'video'],
    ...getRtspInputArguments(url),
    ...['-map', '0:v:0'],
    ...getVideoCodecArguments(video, copiedCodecs),
    ...['-video_track_timescale', `${VIDEO_TIMESCALE}`],
    ...[...MP4_OUTPUT, '-frag_duration', '1', 'pipe:1'],
    ...(audio ? getAudioOutputArguments(audio) : []),
  ];
}
