import {
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { move } from 'piscina';

export type RemuxResult = ArrayBuffer | { failure: string };

/** Copies the samples of a fragmented MP4 into one that starts with its index and duration. */
export async function remuxClip(
  fragmentedMp4: ArrayBuffer,
): Promise<RemuxResult> {
  const target = new BufferTarget();
  try {
    const conversion = await Conversion.init({
      input: new Input({
        source: new BufferSource(fragmentedMp4),
        formats: [MP4],
      }),
      output: new Output({
        target,
        format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
      }),
      copy: { mode: 'forced' },
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.some(track => track.isVideoTrack())) {
      return { failure: 'The file has no video track that can be copied' };
    }
    await conversion.execute();
  } catch (error) {
    return { failure: (error as Error).message };
  }
  return target.buffer
    ? (move(target.buffer) as ArrayBuffer)
    : { failure: 'The output is empty' };
}
