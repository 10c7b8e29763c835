import { DAY_MS, EVENT_RETENTION_DAYS } from '@lintel/domain';
import { z } from 'zod';
import type { HubClock } from '../clock';

export const startTimeSchema = z.object({
  bootId: z.string(),
  monotonicMs: z.number(),
  /** Server time if `isServerTime`, otherwise the hub's wall clock. */
  epochMs: z.number(),
  isServerTime: z.boolean(),
});
export type StartTime = z.infer<typeof startTimeSchema>;

/** Measures the age of events without relying on the hub's wall clock. */
export class EventClock {
  private serverOffsetMs: number | null = null;
  private readonly createdAtMs: number;

  constructor(private readonly clock: HubClock) {
    this.createdAtMs = clock.getMonotonicMs();
  }

  synchronize(serverTime: Date): void {
    this.serverOffsetMs = serverTime.getTime() - this.clock.getMonotonicMs();
  }

  readTime(): StartTime {
    const monotonicMs = this.clock.getMonotonicMs();
    return {
      bootId: this.clock.bootId,
      monotonicMs,
      epochMs:
        this.serverOffsetMs === null
          ? this.clock.getWallTimeMs()
          : this.serverOffsetMs + monotonicMs,
      isServerTime: this.serverOffsetMs !== null,
    };
  }

  getAgeMs(start: StartTime): number {
    const now = this.readTime();
    if (start.bootId === now.bootId) {
      return Math.max(Math.round(now.monotonicMs - start.monotonicMs), 0);
    }

    // An event from an earlier boot is at least as old as this process. That bound is
    // also the best estimate when its wall time is implausible, such as 1970.
    const minAgeMs = now.monotonicMs - this.createdAtMs;
    const ageMs = now.epochMs - start.epochMs;
    const isPlausible =
      start.isServerTime || ageMs < EVENT_RETENTION_DAYS * DAY_MS;
    return Math.round(isPlausible ? Math.max(ageMs, minAgeMs) : minAgeMs);
  }
}
