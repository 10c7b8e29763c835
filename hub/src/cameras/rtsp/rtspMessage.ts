/** A request or a response (RFC 2326). */
export interface RtspMessage {
  startLine: string;
  /** Values by lowercase name. A header such as WWW-Authenticate can repeat. */
  headers: Map<string, string[]>;
  body: string;
}

export interface InterleavedPacket {
  channel: number;
  packet: Buffer;
}

export const INTERLEAVED_MARKER = 0x24;
export const INTERLEAVED_HEADER_BYTES = 4;
const HEADER_TERMINATOR = '\r\n\r\n';
const MAX_MESSAGE_BYTES = 128 * 1024;

export function getHeader(
  message: Pick<RtspMessage, 'headers'>,
  name: string,
): string | undefined {
  return message.headers.get(name)?.[0];
}

export function formatRtspMessage(
  startLine: string,
  headers: Record<string, string | number | undefined>,
  body = '',
): string {
  const lines = Object.entries(headers)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  if (body) {
    lines.push(`Content-Length: ${Buffer.byteLength(body)}`);
  }
  return [startLine, ...lines].join('\r\n') + HEADER_TERMINATOR + body;
}

function parseHeaders(lines: string[]): RtspMessage['headers'] {
  const headers = new Map<string, string[]>();
  for (const line of lines) {
    const separatorIndex = line.indexOf(':');
    const name = line.slice(0, separatorIndex).trim().toLowerCase();
    const value = line.slice(separatorIndex + 1).trim();
    headers.set(name, [...(headers.get(name) ?? []), value]);
  }
  return headers;
}

/** Splits the bytes of an RTSP connection into messages and interleaved packets. */
export class RtspParser {
  private buffer: Buffer = Buffer.alloc(0);

  /** Throws when an incomplete message exceeds MAX_MESSAGE_BYTES. */
  parseChunk(chunk: Buffer): (RtspMessage | InterleavedPacket)[] {
    this.buffer = Buffer.concat([this.buffer, chunk]);
    const items = [];
    for (let item = this.takeItem(); item; item = this.takeItem()) {
      items.push(item);
    }
    if (this.buffer.length > MAX_MESSAGE_BYTES) {
      throw new Error(`RTSP message exceeds ${MAX_MESSAGE_BYTES} bytes.`);
    }
    return items;
  }

  private takeItem(): RtspMessage | InterleavedPacket | null {
    return this.buffer[0] === INTERLEAVED_MARKER
      ? this.takePacket()
      : this.takeMessage();
  }

  private takePacket(): InterleavedPacket | null {
    if (this.buffer.length < INTERLEAVED_HEADER_BYTES) {
      return null;
    }
    const channel = this.buffer.readUInt8(1);
    const length = this.buffer.readUInt16BE(2);
    const packet = this.takePayload(INTERLEAVED_HEADER_BYTES, length);
    return packet && { channel, packet };
  }

  private takeMessage(): RtspMessage | null {
    const headerEnd = this.buffer.indexOf(HEADER_TERMINATOR);
    if (headerEnd === -1) {
      return null;
    }
    const head = this.buffer.toString('utf8', 0, headerEnd).trimStart();
    const [startLine = '', ...headerLines] = head.split('\r\n');
    const headers = parseHeaders(headerLines);
    const [length = 0] =
      /^\d+/.exec(getHeader({ headers }, 'content-length') ?? '') ?? [];
    const bodyStart = headerEnd + HEADER_TERMINATOR.length;
    const body = this.takePayload(bodyStart, Number(length));
    return body && { startLine, headers, body: body.toString() };
  }

  /** Consumes the buffer up to the payload's end, or returns null while it is incomplete. */
  private takePayload(start: number, length: number): Buffer | null {
    if (this.buffer.length < start + length) {
      return null;
    }
    const payload = this.buffer.subarray(start, start + length);
    this.buffer = this.buffer.subarray(start + length);
    return payload;
  }
}
