import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { openLoopbackPipe } from './loopbackPipe';

const RETAINED_LOG_LINE_COUNT = 5;
const SOCKET_TIMEOUT_US = 20_000_000;

interface FfmpegProcess {
  stdin: Writable;
  stdout: Readable;
  /** `pipe:3`. */
  secondOutput: Readable;
  /** Rejects, without the stream's URL in the message, unless the exit code is 0. */
  exited: Promise<void>;
}

let rtspDemuxerHelp: string | undefined;

/**
 * FFmpeg 9 verifies certificates by default, and cameras' are self-signed. Older versions
 * do not verify them, and exit when given the option.
 */
function getTlsArguments(): string[] {
  rtspDemuxerHelp ??= execFileSync(
    'ffmpeg',
    ['-hide_banner', '-h', 'demuxer=rtsp'],
    { encoding: 'utf8' },
  );
  return rtspDemuxerHelp.includes('-tls_verify') ? ['-tls_verify', '0'] : [];
}

export function getRtspInputArguments(url: string): string[] {
  return [
    // The socket timeout also ends a stalled FFmpeg whose hub was killed.
    ...['-rtsp_transport', 'tcp', '-timeout', `${SOCKET_TIMEOUT_US}`],
    ...(url.startsWith('rtsps:') ? getTlsArguments() : []),
    ...['-i', url],
  ];
}

/** Removes whole URLs, because some cameras take the password in the path or the query. */
function redactUrls(line: string): string {
  return line.replace(/\w+:\/\/\S+/g, '<url>');
}

function spawnProgram(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  { signal, stdout }: { signal: AbortSignal; stdout: 'pipe' | Writable },
): { child: ChildProcess; exited: Promise<void> } {
  const child = spawn(program, ['-hide_banner', '-v', 'error', ...args], {
    stdio: ['pipe', stdout, 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });

  let logLines: string[] = [];
  function addLogLine(line: string): void {
    logLines = [...logLines, redactUrls(line)].slice(-RETAINED_LOG_LINE_COUNT);
  }
  // Only the message is kept: the error object lists the arguments, including the URL.
  child.on('error', error => addLogLine(error.message));
  // These throw when the hub is out of file descriptors, so they follow the `error` listener.
  child.stdin!.on('error', error => addLogLine(error.message));
  createInterface({ input: child.stderr! }).on('line', addLogLine);

  const exited = new Promise<void>((resolve, reject) => {
    child.on('close', (code, signalName) => {
      if (code === 0) {
        resolve();
      } else {
        const status = code ?? signalName;
        reject(
          new Error(`${program} exited with ${status}: ${logLines.join('; ')}`),
        );
      }
    });
  });

  return { child, exited };
}

export function startFfmpeg(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  signal: AbortSignal,
): FfmpegProcess {
  const { child, exited } = spawnProgram(program, args, {
    signal,
    stdout: 'pipe',
  });
  return {
    stdin: child.stdin!,
    stdout: child.stdout!,
    secondOutput: child.stdio[3] as Readable,
    exited,
  };
}

/** Starts an FFmpeg that writes raw video to stdout. Each chunk is valid until the next is requested. */
export async function startDecoder(
  args: string[],
  signal: AbortSignal,
): Promise<{ chunks: AsyncIterable<Buffer>; exited: Promise<void> }> {
  const { writer, chunks } = await openLoopbackPipe();
  try {
    const { exited } = spawnProgram('ffmpeg', args, { signal, stdout: writer });
    return { chunks, exited };
  } finally {
    // The child has its own descriptor, so the pipe now ends when the child exits.
    writer.destroy();
  }
}

export async function readOutput(ffmpeg: FfmpegProcess): Promise<Buffer> {
  const [output] = await Promise.all([buffer(ffmpeg.stdout), ffmpeg.exited]);
  return output;
}
