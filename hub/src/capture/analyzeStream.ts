import {
  ANALYSIS_DECODER_ARGUMENTS,
  ANALYSIS_OUTPUT_ARGUMENTS,
  type CameraPipeline,
} from '../detection';
import { getRtspInputArguments, startDecoder } from './ffmpegProcess';
import { superviseStream, type SupervisorOptions } from './streamSupervisor';

/** A sub-stream that keeps failing must not leave the camera without detection. */
const MAIN_STREAM_FALLBACK_INTERVAL = 3;

interface AnalysisOptions extends SupervisorOptions {
  mainUrl: string;
  subUrl: string | null;
  pipeline: CameraPipeline;
  isMainStreamOnline(): boolean;
}

async function* observeChunks(
  chunks: AsyncIterable<Buffer>,
  onChunk: () => void,
): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    onChunk();
    yield chunk;
  }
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
    const { chunks, exited } = await startDecoder(args, signal);
    await Promise.all([
      pipeline.consumeFrames(observeChunks(chunks, reportProgress)),
      exited,
    ]);
  }, supervisorOptions);
}
