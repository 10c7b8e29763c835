import { DataStream, MP4BoxBuffer, MultiBufferStream, type Box } from 'mp4box';

export const BOX_HEADER_BYTES = 8;
const MAX_BOX_BYTES = 12 * 1024 * 1024;

/** Fills `box` from `bytes`, which hold one whole box including its header. */
export function parseBox<Parsed extends Box>(
  box: Parsed,
  bytes: Buffer,
): Parsed {
  const buffer = new MP4BoxBuffer(bytes.length);
  buffer.fileStart = 0;
  bytes.copy(new Uint8Array(buffer));
  const stream = new MultiBufferStream(buffer);
  stream.seek(BOX_HEADER_BYTES);
  box.start = 0;
  box.size = bytes.length;
  box.parse(stream);
  return box;
}

export function serializeBox(box: Box): Buffer {
  const stream = new DataStream();
  box.write(stream);
  return Buffer.from(stream.buffer);
}

/** Returns a function that takes a stream's chunks and calls `onBox` for each top-level box. */
export function createBoxSplitter(
  onBox: (type: string, bytes: Buffer) => void,
): (chunk: Buffer) => void {
  let chunks: Buffer[] = [];
  let bufferedBytes = 0;
  let requiredBytes = BOX_HEADER_BYTES;

  return chunk => {
    chunks.push(chunk);
    bufferedBytes += chunk.length;
    if (bufferedBytes < requiredBytes) {
      return;
    }

    let buffer = chunks.length === 1 ? chunk : Buffer.concat(chunks);
    while (buffer.length >= requiredBytes) {
      requiredBytes = buffer.readUInt32BE(0);
      if (requiredBytes < BOX_HEADER_BYTES || requiredBytes > MAX_BOX_BYTES) {
        throw new Error(`Invalid MP4 box size ${requiredBytes}.`);
      }
      if (buffer.length >= requiredBytes) {
        const bytes = buffer.subarray(0, requiredBytes);
        buffer = buffer.subarray(requiredBytes);
        requiredBytes = BOX_HEADER_BYTES;
        onBox(bytes.toString('latin1', 4, 8), bytes);
      }
    }
    chunks = buffer.length > 0 ? [buffer] : [];
    bufferedBytes = buffer.length;
  };
}
