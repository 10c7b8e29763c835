import {
  HOLD_BACK_PART_COUNT,
  PART_ID_BYTES,
  type HubToRelayMessage,
  type StreamDescription,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import { countVideoBytes, getDurationSec } from '../capture/frameBuffer';
import type { StreamFormat } from '../capture/mp4/types';
import type { BufferedPart, Segmenter } from './segmenter';

/** A scene with movement needs several times the bitrate of the still one that is buffered. */
const PEAK_TO_AVERAGE_RATIO = 3;
const AUDIO_BITS_PER_SEC = 128_000;

/** Writes one stream's messages to the server. */
export class RelayPublisher {
  constructor(
    private readonly socket: WebSocket,
    private readonly segmenter: Segmenter,
  ) {}

  /** Sends the index of every buffered part, and bytes only from where a player starts. */
  sendStart(
    ids: Pick<StreamDescription, 'streamId' | 'deviceId'>,
    { videoCodec, audio, width, height, initSegment }: StreamFormat,
  ): void {
    const { parts, partTargetSec } = this.segmenter;
    const frames = parts.flatMap(part => part.frames);
    const bitsPerSec = (8 * countVideoBytes(frames)) / getDurationSec(frames);
    const startIndex = parts
      .slice(0, -HOLD_BACK_PART_COUNT)
      .findLastIndex(({ index }) => index.isIndependent);
    const pushedParts = parts.slice(Math.max(startIndex, 0));

    this.sendMessage({
      type: 'start',
      ...ids,
      codecs: audio ? `${videoCodec},${audio.codec}` : videoCodec,
      width,
      height,
      peakBitsPerSec:
        Math.round(PEAK_TO_AVERAGE_RATIO * bitsPerSec) + AUDIO_BITS_PER_SEC,
      partTargetSec,
      initSegment: initSegment.toString('base64'),
      parts: parts.map(({ index }) => index),
      firstPushedPartId: pushedParts[0]?.index.id ?? 0,
    });
    pushedParts.forEach(part => this.sendPartBytes(part));
  }

  /** The bytes go first, so that a playlist lists only what the server can deliver. */
  sendPart(part: BufferedPart): void {
    this.sendPartBytes(part);
    this.sendMessage({ type: 'part', part: part.index });
  }

  sendRequestedPart(partId: number): void {
    const part = this.segmenter.parts.find(({ index }) => index.id === partId);
    if (part) {
      this.sendPartBytes(part);
    }
  }

  sendSnapshot(jpeg: Buffer | null): void {
    this.sendMessage({
      type: 'snapshot',
      jpeg: jpeg?.toString('base64') || null,
    });
  }

  private sendPartBytes(part: BufferedPart): void {
    const header = Buffer.alloc(PART_ID_BYTES);
    header.writeUInt32BE(part.index.id);
    this.socket.send(Buffer.concat([header, this.segmenter.writePart(part)]));
  }

  private sendMessage(message: HubToRelayMessage): void {
    this.socket.send(JSON.stringify(message));
  }
}
