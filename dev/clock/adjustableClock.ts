import type { Clock } from '../../server/src/core/clock';

/** Runs at normal speed from wherever it is set. */
export class AdjustableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(time: Date | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
