/** A rate limit that runs on a stream's time, so that a file gives the same result at any speed. */
export class TokenBucket {
  private fullAtMs = 0;

  constructor(
    private readonly options: { capacity: number; refillIntervalMs: number },
  ) {}

  hasToken(timeMs: number): boolean {
    const { capacity, refillIntervalMs } = this.options;
    return this.fullAtMs - timeMs <= (capacity - 1) * refillIntervalMs;
  }

  takeToken(timeMs: number): void {
    this.fullAtMs =
      Math.max(this.fullAtMs, timeMs) + this.options.refillIntervalMs;
  }
}
