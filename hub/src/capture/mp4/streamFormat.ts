import { BoxParser, type VisualSampleEntry } from 'mp4box';
import { parseBox, serializeBox } from './boxes';
import { AUDIO_TRACK_ID, type AudioFormat, type StreamFormat } from './types';

type MovieBox = InstanceType<typeof BoxParser.box.moov>;
type AacSampleEntry = InstanceType<typeof BoxParser.sampleEntry.mp4a>;

const DECODER_CONFIG_TAG = 4;
const DECODER_SPECIFIC_INFO_TAG = 5;

/** Reads the AudioSpecificConfig, because FFmpeg 5 writes 2 in the sample entry even for mono. */
function getChannelCount(entry: AacSampleEntry): number {
  const config = entry.esds.esd
    ?.findDescriptor(DECODER_CONFIG_TAG)
    ?.findDescriptor(DECODER_SPECIFIC_INFO_TAG)?.data;
  return ((config?.[1] ?? 0) >> 3) & 0xf;
}

function createFileTypeBox(): Buffer {
  return serializeBox(
    Object.assign(new BoxParser.box.ftyp(), {
      major_brand: 'iso5',
      minor_version: 0,
      compatible_brands: ['iso5', 'iso6', 'mp41'],
    }),
  );
}

function addAudioTrack(moov: MovieBox, audioMoov: Buffer): AudioFormat | null {
  const { traks, mvex } = parseBox(new BoxParser.box.moov(), audioMoov);
  const [trak] = traks;
  const trex = mvex?.trexs[0];
  if (!trak || !trex || !moov.mvex) {
    return null;
  }

  trak.tkhd.track_id = AUDIO_TRACK_ID;
  trex.track_id = AUDIO_TRACK_ID;
  moov.boxes?.splice(moov.boxes.indexOf(moov.mvex), 0, trak);
  moov.mvex.addBox(trex);

  const entry = trak.mdia.minf.stbl.stsd.entries[0] as AacSampleEntry;
  return {
    codec: entry.getCodec(),
    sampleRate: trak.mdia.mdhd.timescale,
    channelCount: getChannelCount(entry),
  };
}

/** Merges the `moov` boxes of FFmpeg's separate video and audio outputs into one init segment. */
export function createStreamFormat(
  videoMoov: Buffer,
  audioMoov: Buffer | null,
): StreamFormat {
  const moov = parseBox(new BoxParser.box.moov(), videoMoov);
  const entry = moov.traks[0]?.mdia.minf.stbl.stsd
    .entries[0] as VisualSampleEntry;
  const audio = audioMoov && addAudioTrack(moov, audioMoov);
  return {
    initSegment: Buffer.concat([createFileTypeBox(), serializeBox(moov)]),
    videoCodec: entry.getCodec(),
    width: entry.getWidth(),
    height: entry.getHeight(),
    audio,
  };
}
