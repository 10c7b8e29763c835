import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  parseSocketMessage,
  RELAY_SOCKET_PATH,
  relayToHubMessageSchema,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import { captureStream } from '../capture/captureStream';
import { FrameBuffer } from '../capture/frameBuffer';
import type { Frame } from '../capture/mp4/types';
import type { DeviceWorker } from '../devices/deviceWorker';
import {
  openServerSocket,
  type ServerCredentials,
} from '../uplink/serverSocket';
import { monitorCongestion } from './congestionMonitor';
import { RelayPublisher } from './relayPublisher';
import { Segmenter } from './segmenter';
import { decodeLatestFrame } from './snapshot';

/** `sub` is always H.264 at a low bitrate. */
export type StreamVariant = 'main' | 'sub';

interface LiveStreamOptions {
  worker: DeviceWorker;
  variant: StreamVariant;
  credentials: ServerCredentials;
  onCongested(): void;
}

/** Uploads one camera's video over its own connection until the server closes it. */
export class LiveStream {
  readonly id = randomUUID();
  private readonly controller = new AbortController();
  private readonly socket: WebSocket;

  constructor(private readonly options: LiveStreamOptions) {
    this.socket = openServerSocket(options.credentials, RELAY_SOCKET_PATH);
    this.socket.on('close', this.close);
    this.socket.on('error', error => {
      options.worker.logger.debug({ err: error }, 'Live connection failed');
    });
  }

  readonly close = (): void => this.controller.abort();

  /** Resolves when the stream has ended. */
  async run(): Promise<void> {
    const { worker, variant } = this.options;
    const { signal } = this.controller;
    worker.signal.addEventListener('abort', this.close);
    try {
      const frames =
        variant === 'main' ? worker.frames : this.captureSubStream();
      await once(this.socket, 'open', { signal });
      // hls.js cannot start on a playlist that has parts but no complete segment.
      while (!new Segmenter(frames.getLatestFrames()).hasCompleteSegment()) {
        await once(frames, 'frame', { signal });
      }
      await this.publishFrames(frames);
    } catch (error) {
      if (!signal.aborted) {
        worker.logger.warn({ err: error }, 'Live stream failed');
      }
    }
    worker.signal.removeEventListener('abort', this.close);
    this.close();
    this.socket.terminate();
  }

  private captureSubStream(): FrameBuffer {
    const { driver, logger } = this.options.worker;
    const frames = new FrameBuffer();
    void captureStream({
      url: driver.subStreamUrl ?? driver.mainStreamUrl,
      copiedCodecs: driver.subStreamUrl ? ['h264'] : [],
      frames,
      signal: this.controller.signal,
      logger: logger.child({ stream: 'live' }),
    });
    return frames;
  }

  private async publishFrames(frames: FrameBuffer): Promise<void> {
    const history = frames.getLatestFrames();
    const format = history[0]?.format;
    if (!format || this.controller.signal.aborted) {
      return;
    }
    const segmenter = new Segmenter(history);
    const publisher = new RelayPublisher(this.socket, segmenter);
    const publishFrame = (frame: Frame): void => {
      if (frame.format === format && segmenter.canAccept(frame)) {
        segmenter.addFrame(frame).forEach(part => publisher.sendPart(part));
      } else {
        // Viewers rejoin a new stream, with a new init segment and part target.
        this.close();
      }
    };

    publisher.sendStart(
      { streamId: this.id, deviceId: this.options.worker.deviceId },
      format,
    );
    this.socket.on('message', (data: Buffer) =>
      this.answerRequest(publisher, data.toString()),
    );
    monitorCongestion(this.socket, () => {
      this.options.onCongested();
      this.close();
    });
    frames.on('frame', publishFrame);
    await once(this.controller.signal, 'abort');
    frames.off('frame', publishFrame);
  }

  private answerRequest(publisher: RelayPublisher, text: string): void {
    const { frames, logger } = this.options.worker;
    const request = parseSocketMessage(relayToHubMessageSchema, text);
    if (request?.type === 'requestPart') {
      publisher.sendRequestedPart(request.partId);
    } else if (request?.type === 'requestSnapshot') {
      decodeLatestFrame(frames).then(
        jpeg => publisher.sendSnapshot(jpeg),
        (error: unknown) => {
          logger.warn({ err: error }, 'Cannot decode a snapshot');
          publisher.sendSnapshot(null);
        },
      );
    }
  }
}
