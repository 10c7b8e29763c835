import { randomUUID } from 'node:crypto';
import {
  CLOSE_CODE,
  MAX_TALK_DURATION_SEC,
  parseSocketMessage,
  SECOND_MS,
  startTalkCommand,
  stopTalkCommand,
  TALK_SAMPLE_RATE_HZ,
  talkRequestSchema,
  writeTalkAudioCommand,
  type TalkRequest,
  type TalkResponse,
} from '@lintel/domain';
import type { WebSocket } from 'ws';
import { findLocationCaller } from '../access/accessQueries';
import { requireAuthenticated } from '../access/accessService';
import { ApiError, createNotFoundError } from '../core/errors';
import { hashToken } from '../core/tokens';
import { sendJson } from '../http/socketQueue';
import { type HubHost, sendHubCommand } from '../hubs/hubCommandService';
import { watchGrant, type LiveGrant } from './liveGrant';
import { getDeviceHubId } from './liveService';
import { WaitList } from './waitList';

const IDLE_TIMEOUT_MS = 5000;
const BYTES_PER_SAMPLE = 2;
const MAX_QUEUED_BYTES = 3 * TALK_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;

interface Talk {
  hubId: string;
  params: { deviceId: string; talkId: string };
}

/** Carries one press of the talk button from the app to the hub, on whichever server the hub is. */
export class TalkSession {
  private readonly waiters = new WaitList();
  private queuedAudio = Buffer.alloc(0);

  constructor(
    private readonly host: HubHost,
    private readonly socket: WebSocket,
  ) {}

  start(): void {
    const { socket } = this;
    const requestTimer = setTimeout(
      () => socket.close(CLOSE_CODE.unauthenticated),
      IDLE_TIMEOUT_MS,
    );
    const durationTimer = setTimeout(
      () => this.fail('Talk has reached its time limit. Press again to go on.'),
      MAX_TALK_DURATION_SEC * SECOND_MS,
    );
    socket.on('close', () => {
      clearTimeout(requestTimer);
      clearTimeout(durationTimer);
      this.waiters.notify();
    });
    socket.once('message', (data: Buffer) => {
      clearTimeout(requestTimer);
      const request = parseSocketMessage(talkRequestSchema, data.toString());
      if (request) {
        this.run(request).catch((error: unknown) => this.handleError(error));
      } else {
        socket.close(CLOSE_CODE.invalidMessage);
      }
    });
  }

  private get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private async authorize({
    token,
    deviceId,
  }: TalkRequest): Promise<LiveGrant> {
    const { db, clock } = this.host.context;
    const caller = requireAuthenticated(
      await findLocationCaller(
        db,
        hashToken(token),
        { idName: 'deviceId', id: deviceId },
        clock.now(),
      ),
    );
    if (caller.locationId === null) {
      throw createNotFoundError('device');
    }
    return { kind: 'member', grantId: caller.sessionId, deviceId };
  }

  private async run(request: TalkRequest): Promise<void> {
    const { host } = this;
    const grant = await this.authorize(request);
    const hubId = await getDeviceHubId(host.context, grant.deviceId);
    const params = { deviceId: grant.deviceId, talkId: randomUUID() };
    await sendHubCommand(host, hubId, startTalkCommand, params);

    const stopWatching = watchGrant(host.context, grant, () =>
      this.fail('You no longer have access to this camera.'),
    );
    this.socket.on('message', (data: Buffer, isBinary) =>
      this.queueAudio(data, isBinary),
    );
    this.respond({ type: 'ready' });
    try {
      await this.forwardAudio({ hubId, params });
    } finally {
      stopWatching();
      await sendHubCommand(host, hubId, stopTalkCommand, params);
    }
  }

  /** One command is in flight at a time, which keeps the audio in order across servers. */
  private async forwardAudio({ hubId, params }: Talk): Promise<void> {
    for (;;) {
      await this.waiters.waitFor(
        () => this.queuedAudio.length > 0 || !this.isOpen || undefined,
        IDLE_TIMEOUT_MS,
      );
      if (this.queuedAudio.length === 0) {
        this.fail('No sound is coming from the microphone.');
        return;
      }
      const pcm = this.queuedAudio.toString('base64');
      this.queuedAudio = Buffer.alloc(0);
      await sendHubCommand(this.host, hubId, writeTalkAudioCommand, {
        ...params,
        pcm,
      });
    }
  }

  /** Drops audio that a slow link has delayed by more than MAX_QUEUED_BYTES. */
  private queueAudio(data: Buffer, isBinary: boolean): void {
    if (!isBinary || data.length % BYTES_PER_SAMPLE !== 0) {
      this.socket.close(CLOSE_CODE.invalidMessage);
    } else if (
      this.isOpen &&
      this.queuedAudio.length + data.length <= MAX_QUEUED_BYTES
    ) {
      this.queuedAudio = Buffer.concat([this.queuedAudio, data]);
    }
    this.waiters.notify();
  }

  private handleError(error: unknown): void {
    if (error instanceof ApiError) {
      this.fail(error.message);
    } else {
      this.host.context.logger.error({ err: error }, 'Talk failed');
      this.fail('Talk stopped. Try again.');
    }
  }

  private fail(message: string): void {
    if (this.isOpen) {
      this.respond({ type: 'error', message });
      this.socket.close();
      this.waiters.notify();
    }
  }

  private respond(response: TalkResponse): void {
    sendJson(this.socket, response);
  }
}
