import type { Placement } from '../devices/device';
import { MINUTE_MS, SECOND_MS } from '../durations';

/** A member's disarm within this time cancels an alarm case. */
export const DISARM_WINDOW_MS = 30 * SECOND_MS;
/** After this time without an agent, the household is told to call emergency services. */
export const UNANSWERED_TIMEOUT_MS = 60 * SECOND_MS;
/** Activity on an open case after this time without any alerts everyone again. */
export const CASE_QUIET_PERIOD_MS = 5 * MINUTE_MS;
/** An older event goes to the alarm centre only when an agent confirms it. */
export const MAX_AUTOMATIC_HAND_OFF_AGE_MS = 5 * MINUTE_MS;

/** A person on a monitored camera, who can appear later than the event's start. */
export interface PersonDetection {
  /** Time from arming until the person appeared. Null unless the event began in a mode of kind `away`. */
  armedDurationMs: number | null;
  /** Time from the person's appearance to a member's next disarm, which a late event can already have. */
  disarmDelayMs: number | null;
  placement: Placement;
  /** False when the hub did not test the event against the current zones. */
  deviceHasZones: boolean;
  /** False on a camera without zones. */
  insideZone: boolean;
}

export function shouldRaiseAlarm(
  detection: PersonDetection,
  options: { exitDelaySec: number; zonesOnly: boolean },
): boolean {
  const { armedDurationMs, disarmDelayMs, deviceHasZones, insideZone } =
    detection;
  const wasArmed =
    armedDurationMs !== null &&
    armedDurationMs >= options.exitDelaySec * SECOND_MS;
  const wasDisarmedInTime =
    disarmDelayMs !== null && disarmDelayMs <= DISARM_WINDOW_MS;
  const isOutsideZones = options.zonesOnly && deviceHasZones && !insideZone;
  return wasArmed && !wasDisarmedInTime && !isOutsideZones;
}

/** Someone outdoors and in no zone can be a passer-by, which an agent has to judge. */
export function allowsAutomaticHandOff({
  placement,
  insideZone,
}: PersonDetection): boolean {
  return placement === 'indoor' || insideZone;
}
