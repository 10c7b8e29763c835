/** The two streams connect and fail at slightly different times, which is not a fault. */
const DEGRADED_TIMEOUT_MS = 15_000;

type StreamName = 'recording' | 'analysis';

/** Derives a camera's state from its recording stream and its analysis stream. */
export class StreamHealth {
  isOnline = false;
  /** The stream that stays down while the other one works. */
  failedStream: StreamName | null = null;
  readonly streams = { recording: false, analysis: false };
  private degradedTimer: NodeJS.Timeout | undefined;

  constructor(private readonly onChange: () => void) {}

  setStreamOnline(name: StreamName, isOnline: boolean): void {
    this.streams[name] = isOnline;
    clearTimeout(this.degradedTimer);
    const { recording, analysis } = this.streams;
    if (recording === analysis) {
      this.setState(isOnline, null);
    } else {
      this.degradedTimer = setTimeout(
        () => this.setState(true, recording ? 'analysis' : 'recording'),
        DEGRADED_TIMEOUT_MS,
      );
    }
  }

  close(): void {
    clearTimeout(this.degradedTimer);
  }

  private setState(isOnline: boolean, failedStream: StreamName | null): void {
    this.isOnline = isOnline;
    this.failedStream = failedStream;
    this.onChange();
  }
}
