import { BoxParser } from 'mp4box';
import { BOX_HEADER_BYTES, serializeBox } from './boxes';
import {
  AUDIO_TRACK_ID,
  VIDEO_TIMESCALE,
  VIDEO_TRACK_ID,
  type Frame,
  type Sample,
} from './types';

const TFHD_DEFAULT_BASE_IS_MOOF = 0x20000;
/** A data offset, and each sample's duration, size, flags and composition offset. */
const TRUN_FLAGS = 0xf01;
const SYNC_SAMPLE_FLAGS = 0x2000000;
const NON_SYNC_SAMPLE_FLAGS = 0x1010000;

const { moof, mfhd, traf, tfhd, tfdt, trun } = BoxParser.box;

interface TrackRun {
  trackId: number;
  samples: Sample[];
  originTime: number;
}

function createTrackFragmentBox({
  trackId,
  samples,
  originTime,
}: TrackRun): InstanceType<typeof traf> {
  const box = new traf();
  box.addBox(
    Object.assign(new tfhd(), {
      track_id: trackId,
      flags: TFHD_DEFAULT_BASE_IS_MOOF,
    }),
  );
  box.addBox(
    Object.assign(new tfdt(), {
      version: 1,
      baseMediaDecodeTime: (samples[0]?.decodeTime ?? 0) - originTime,
    }),
  );
  box.addBox(
    Object.assign(new trun(), {
      flags: TRUN_FLAGS,
      sample_count: samples.length,
      sample_duration: samples.map(sample => sample.duration),
      sample_size: samples.map(sample => sample.data.length),
      sample_flags: samples.map(sample =>
        sample.isKeyframe ? SYNC_SAMPLE_FLAGS : NON_SYNC_SAMPLE_FLAGS,
      ),
      sample_composition_time_offset: samples.map(
        sample => sample.compositionOffset,
      ),
    }),
  );
  return box;
}

function createTrackRuns(frames: Frame[], originTime: number): TrackRun[] {
  const sampleRate = frames[0]?.format.audio?.sampleRate ?? 0;
  const audioOriginTime = Math.round(
    (originTime / VIDEO_TIMESCALE) * sampleRate,
  );
  return [
    {
      trackId: VIDEO_TRACK_ID,
      samples: frames.map(frame => frame.video),
      originTime,
    },
    {
      trackId: AUDIO_TRACK_ID,
      samples: frames
        .flatMap(frame => frame.audio)
        .filter(sample => sample.decodeTime >= audioOriginTime),
      originTime: audioOriginTime,
    },
  ].filter(run => run.samples.length > 0);
}

/**
 * Writes `frames` as one moof and mdat pair, which need not start on a keyframe.
 * `originTime` is the video decode time that becomes zero in the output.
 */
export function writeFragment(
  frames: Frame[],
  sequenceNumber: number,
  originTime: number,
): Buffer {
  const runs = createTrackRuns(frames, originTime);
  const box = new moof();
  box.addBox(Object.assign(new mfhd(), { sequence_number: sequenceNumber }));
  runs.forEach(run => box.addBox(createTrackFragmentBox(run)));
  const moofBytes = serializeBox(box);

  // Data offsets depend on the moof's size, so they are patched in after serialization.
  let mdatSize = BOX_HEADER_BYTES;
  for (const run of box.trafs.flatMap(({ truns }) => truns)) {
    moofBytes.writeInt32BE(
      moofBytes.length + mdatSize,
      run.data_offset_position,
    );
    mdatSize += run.sample_size.reduce((total, size) => total + size, 0);
  }

  const mdatHeader = Buffer.from('\0\0\0\0mdat');
  mdatHeader.writeUInt32BE(mdatSize);
  const payload = runs.flatMap(run => run.samples.map(sample => sample.data));
  return Buffer.concat([moofBytes, mdatHeader, ...payload]);
}
