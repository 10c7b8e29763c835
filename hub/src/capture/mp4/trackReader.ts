import { BoxParser } from 'mp4box';
import { BOX_HEADER_BYTES, createBoxSplitter, parseBox } from './boxes';
import type { Sample } from './types';

const TRUN_HAS_FIRST_SAMPLE_FLAGS = 0x4;
const SAMPLE_IS_NON_SYNC = 0x10000;

interface TrackListener {
  onMovieBox(moov: Buffer): void;
  onSample(sample: Sample): void;
}

function parseFragment(moof: Buffer, mdat: Buffer): Sample[] {
  const [traf] = parseBox(new BoxParser.box.moof(), moof).trafs;
  if (!traf) {
    return [];
  }

  const { tfhd, tfdt, truns } = traf;
  const samples: Sample[] = [];
  let decodeTime = tfdt.baseMediaDecodeTime;
  let offset = BOX_HEADER_BYTES;
  for (const trun of truns) {
    for (let index = 0; index < trun.sample_count; index++) {
      const size = trun.sample_size[index] ?? tfhd.default_sample_size;
      const duration =
        trun.sample_duration[index] ?? tfhd.default_sample_duration;
      const flags =
        index === 0 && trun.flags & TRUN_HAS_FIRST_SAMPLE_FLAGS
          ? trun.first_sample_flags
          : (trun.sample_flags[index] ?? tfhd.default_sample_flags);
      samples.push({
        data: mdat.subarray(offset, offset + size),
        decodeTime,
        duration,
        compositionOffset: trun.sample_composition_time_offset[index] ?? 0,
        isKeyframe: !(flags & SAMPLE_IS_NON_SYNC),
      });
      decodeTime += duration;
      offset += size;
    }
  }
  return samples;
}

/**
 * Reads the first track of an endless fragmented MP4. mp4box's ISOFile is not used,
 * because it retains every fragment's sample table.
 */
export function createTrackReader(
  listener: TrackListener,
): (chunk: Buffer) => void {
  let moof: Buffer | null = null;

  return createBoxSplitter((type, bytes) => {
    if (type === 'moov') {
      listener.onMovieBox(bytes);
    } else if (type === 'moof') {
      moof = bytes;
    } else if (type === 'mdat' && moof) {
      parseFragment(moof, bytes).forEach(sample => listener.onSample(sample));
    }
  });
}
