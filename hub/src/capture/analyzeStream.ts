import {
  ANALYSIS_DECODER_ARGUMENTS,
  ANALYSIS_OUTPUT_ARGUMENTS,
  type CameraPipeline,
} from '../detection';
import { getRtspInputArguments, startFfmpeg } from './ffmpegProcess';
import { superviseStream, type SupervisorOptions } from './streamSupervisor';

/** A sub-stream that keeps failing must not leave the camera without detection. */
const MAIN_STREAM_FALLBACK_INTERVAL = 3;

interface AnalysisOptions extends SupervisorOptions {
  mainUrl: string;
  subUrl: string | null;
  pipeline: CameraPipeline;
  isMainStreamOnline(): boolean;
}

/**
 * Feeds decoded frames to `pipeline` until `signal` aborts. Decoding has its own process,
 * so an overloaded decoder delays neither recording nor live video.
 */
export function analyzeStream({
  mainUrl,
  subUrl,
  pipeline,
  isMainStreamOnline,
  ...supervisorOptions
}: AnalysisOptions): Promise<void> {
  let subStreamFailureCount = 0;

  return superviseStream(async ({ signal, failureCount, reportProgress }) => {
    subStreamFailureCount =
      failureCount > 0 && isMainStreamOnline() ? subStreamFailureCount + 1 : 0;
    const usesFallback =
      subStreamFailureCount > 0 &&
      subStreamFailureCount % MAIN_STREAM_FALLBACK_INTERVAL === 0;
    const args = [
      ...['-nostdin', '-fpsprobesize', '0', '-allowed_media_types', 'video'],
      ...ANALYSIS_DECODER_ARGUMENTS,
      ...getRtspInputArguments(subUrl && !usesFallback ? subUrl : mainUrl),
      ...ANALYSIS_OUTPUT_ARGUMENTS,
      'pipe:1',
    ];
    const ffmpeg = startFfmpeg('ffmpeg', args, signal);
    const consumed = pipeline.consumeFrames(ffmpeg.stdout);
    ffmpeg.stdout.on('data', reportProgress);
    await Promise.all([consumed, ffmpeg.exited]);
  }, supervisorOptions);
}
