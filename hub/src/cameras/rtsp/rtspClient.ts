import { connect as connectTcp, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import pTimeout from 'p-timeout';
import { buildAuthorization } from '../authorization';
import {
  CAMERA_TIMEOUT_MS,
  CameraError,
  type CameraFailure,
  createUnreachableError,
} from '../cameraError';
import { CAMERA_TLS_OPTIONS } from '../cameraTls';
import type { Credentials } from '../credentials';
import {
  formatRtspMessage,
  getHeader,
  type RtspMessage,
  RtspParser,
} from './rtspMessage';

const RTSP_PORT = 554;
const RTSPS_PORT = 322;

const FAILURE_BY_STATUS: Partial<Record<number, CameraFailure>> = {
  401: 'wrongPassword',
  403: 'wrongPassword',
  404: 'streamNotFound',
};

type Headers = Record<string, string | undefined>;

function openSocket(url: URL): Socket {
  const host = urlToHttpOptions(url).hostname ?? undefined;
  const port = Number(url.port);
  return url.protocol === 'rtsps:'
    ? connectTls({ host, port: port || RTSPS_PORT, ...CAMERA_TLS_OPTIONS })
    : connectTcp({ host, port: port || RTSP_PORT });
}

function getStatus(response: RtspMessage): number {
  return Number(response.startLine.split(' ')[1]);
}

/** One RTSP connection, for probing and for the backchannel. FFmpeg reads the video. */
export class RtspClient {
  readonly closed: Promise<void>;
  private readonly socket: Socket;
  private readonly parser = new RtspParser();
  private readonly pendingRequests = new Map<
    number,
    (response: RtspMessage) => void
  >();
  private closeError = new CameraError('unreachable', 'Connection closed');
  private sequenceNumber = 0;
  private challenges: string[] = [];
  private nonceCount = 0;

  constructor(
    url: string,
    private readonly credentials: Credentials,
  ) {
    this.socket = openSocket(new URL(url)).setNoDelay();
    this.socket.on('data', chunk => this.handleData(chunk));
    this.socket.on('error', error => {
      this.closeError = createUnreachableError(error);
    });
    this.closed = new Promise(resolve => {
      this.socket.on('close', () => resolve());
    });
  }

  /** Authenticates when challenged. Rejects with a CameraError unless the status is 200. */
  async sendRequest(
    method: string,
    url: string,
    headers: Headers = {},
  ): Promise<RtspMessage> {
    let response = await this.exchangeMessage(method, url, headers);
    if (getStatus(response) === 401) {
      this.challenges = response.headers.get('www-authenticate') ?? [];
      this.nonceCount = 0;
      response = await this.exchangeMessage(method, url, headers);
    }
    const status = getStatus(response);
    if (status !== 200) {
      const failure = FAILURE_BY_STATUS[status] ?? 'rejected';
      throw new CameraError(failure, `RTSP ${method} status ${status}`);
    }
    return response;
  }

  /** Drops the packet under backpressure, because late audio is useless. */
  sendPacket(packet: Buffer): void {
    if (this.socket.writable && !this.socket.writableNeedDrain) {
      this.socket.write(packet);
    }
  }

  close(): void {
    this.socket.destroy();
  }

  private async exchangeMessage(
    method: string,
    url: string,
    headers: Headers,
  ): Promise<RtspMessage> {
    const sequenceNumber = ++this.sequenceNumber;
    const answered = new Promise<RtspMessage>(resolve => {
      this.pendingRequests.set(sequenceNumber, resolve);
    });
    this.socket.write(
      formatRtspMessage(`${method} ${url} RTSP/1.0`, {
        CSeq: sequenceNumber,
        'User-Agent': 'Lintel',
        Authorization: buildAuthorization(this.challenges, this.credentials, {
          method,
          uri: url,
          nonceCount: ++this.nonceCount,
        }),
        ...headers,
      }),
    );
    const response = await pTimeout(Promise.race([answered, this.closed]), {
      milliseconds: CAMERA_TIMEOUT_MS,
      message: new CameraError('unreachable', `RTSP ${method} timed out`),
    }).finally(() => this.pendingRequests.delete(sequenceNumber));
    if (!response) {
      throw this.closeError;
    }
    return response;
  }

  private handleData(chunk: Buffer): void {
    try {
      for (const item of this.parser.parseChunk(chunk)) {
        if ('startLine' in item && item.startLine.startsWith('RTSP/')) {
          this.pendingRequests.get(Number(getHeader(item, 'cseq')))?.(item);
        }
      }
    } catch (error) {
      this.socket.destroy(error as Error);
    }
  }
}
