import { crc16 } from 'crc';

export const FRAME_END = '\r';

/** LF, the CRC and the length, a body of at most 0xFFF bytes, and CR. */
export const MAX_FRAME_LENGTH = 9 + 0xfff + 1;

const FRAME_PATTERN = /\n(?<header>[0-9A-Fa-f]{8})(?<body>[^\n\r]*)\r/;

function formatHexWord(value: number): string {
  return value.toString(16).toUpperCase().padStart(4, '0');
}

function buildHeader(body: string): string {
  return (
    formatHexWord(crc16(Buffer.from(body, 'latin1'))) +
    formatHexWord(body.length)
  );
}

export function wrapFrame(body: string): string {
  return `\n${buildHeader(body)}${body}${FRAME_END}`;
}

/** Returns the body of the first frame in `text`, which holds one byte per character. */
export function unwrapFrame(text: string): string {
  const { header, body } = FRAME_PATTERN.exec(text)?.groups ?? {};
  if (header === undefined || body === undefined) {
    throw new Error('The data is not a SIA DC-09 frame.');
  }
  if (header.toUpperCase() !== buildHeader(body)) {
    throw new Error('The CRC or length of the frame does not match its body.');
  }
  return body;
}
