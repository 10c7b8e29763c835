/** The NAL units of one frame, without start codes. */
export type AccessUnit = Buffer[];

export const NAL_TYPE = { idrSlice: 5, sps: 7, pps: 8, delimiter: 9, fuA: 28 };

const START_CODE = Buffer.from([0, 0, 1]);
const MAX_RTP_PAYLOAD_BYTES = 1400;

export function getNalType(nalUnit: Buffer): number {
  return nalUnit.readUInt8(0) & 0x1f;
}

export function isKeyframe(accessUnit: AccessUnit): boolean {
  return accessUnit.some(unit => getNalType(unit) === NAL_TYPE.idrSlice);
}

/** `stream` is Annex B with an access unit delimiter before each frame. */
export function splitAccessUnits(stream: Buffer): AccessUnit[] {
  const accessUnits: AccessUnit[] = [];
  let offset = stream.indexOf(START_CODE);
  while (offset !== -1) {
    const start = offset + START_CODE.length;
    offset = stream.indexOf(START_CODE, start);
    const end = offset === -1 ? stream.length : offset;
    // A trailing zero is the first byte of a four-byte start code.
    const nalUnit = stream.subarray(start, stream[end - 1] ? end : end - 1);
    if (getNalType(nalUnit) === NAL_TYPE.delimiter) {
      accessUnits.push([]);
    } else {
      accessUnits.at(-1)?.push(nalUnit);
    }
  }
  return accessUnits;
}

/** Returns RTP payloads: the NAL unit itself, or its FU-A fragments (RFC 6184). */
export function fragmentNalUnit(nalUnit: Buffer): Buffer[] {
  if (nalUnit.length <= MAX_RTP_PAYLOAD_BYTES) {
    return [nalUnit];
  }
  const indicator = (nalUnit.readUInt8(0) & 0xe0) | NAL_TYPE.fuA;
  const fragments: Buffer[] = [];
  for (let start = 1; start < nalUnit.length; start += MAX_RTP_PAYLOAD_BYTES) {
    const end = start + MAX_RTP_PAYLOAD_BYTES;
    const startBit = start === 1 ? 0x80 : 0;
    const endBit = end >= nalUnit.length ? 0x40 : 0;
    const header = [indicator, startBit | endBit | getNalType(nalUnit)];
    fragments.push(
      Buffer.concat([Buffer.from(header), nalUnit.subarray(start, end)]),
    );
  }
  return fragments;
}
