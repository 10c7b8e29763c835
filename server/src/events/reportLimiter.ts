import {
  type EventReport,
  isRoutineLabel,
  LATE_EVENT_AGE_MS,
} from '@lintel/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** 64 cameras in constant activity send 128 duration updates in this window. */
export const MAX_REPORTS_PER_WINDOW = 500;
const WINDOW_SEC = 10;

/** Counts in memory, because one server holds a hub's socket. */
export class ReportLimiter {
  private readonly limiter = new RateLimiterMemory({
    points: MAX_REPORTS_PER_WINDOW,
    duration: WINDOW_SEC,
  });

  /** Recent rings, people and packages have their own count, which no backlog or motion can use up. */
  tryConsume(
    hubId: string,
    { ageMs, detections }: EventReport,
  ): Promise<boolean> {
    const isRoutine =
      ageMs > LATE_EVENT_AGE_MS ||
      detections.every(({ label }) => isRoutineLabel(label));
    return this.limiter.consume(`${hubId} ${isRoutine}`).then(
      () => true,
      () => false,
    );
  }
}
