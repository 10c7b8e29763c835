import type { ArmingResult, Mode } from '@lintel/domain';
import { formatList } from '../text';
import { type ArmingOutcome, describeArmingResult } from './armingOutcome';

export interface ArmingRequest {
  locationName: string;
  mode: Mode;
}

export interface ArmingAttempt extends ArmingRequest, ArmingOutcome {
  /** Undefined while pending and after a failure. */
  result?: ArmingResult;
}

/** Attempts that have the same outcome. */
interface AttemptGroup extends ArmingOutcome {
  locationNames: string[];
}

export function createAnsweredAttempt(
  request: ArmingRequest,
  result: ArmingResult,
): ArmingAttempt {
  return {
    ...request,
    ...describeArmingResult(result, request.mode.kind),
    result,
  };
}

/** True when the schedule will replace the attempt's armed mode with another one. */
export function isEndedBySchedule({ mode, result }: ArmingAttempt): boolean {
  const nextModeId = result?.nextScheduledChange?.modeId ?? mode.id;
  return mode.kind !== 'disarmed' && nextModeId !== mode.id;
}

export function needsAttention(attempt: ArmingAttempt): boolean {
  return (
    isEndedBySchedule(attempt) ||
    (attempt.status !== 'pending' && attempt.status !== 'confirmed')
  );
}

export function groupByOutcome(attempts: ArmingAttempt[]): AttemptGroup[] {
  const groupByMessage = new Map<string, AttemptGroup>();
  for (const { status, message, locationName } of attempts) {
    const group = groupByMessage.get(message) ?? {
      status,
      message,
      locationNames: [],
    };
    group.locationNames.push(locationName);
    groupByMessage.set(message, group);
  }
  return [...groupByMessage.values()];
}

/** Returns "Maple Street and Lake Cabin. Armed." */
export function describeAttempts(attempts: ArmingAttempt[]): string {
  return groupByOutcome(attempts)
    .map(
      ({ locationNames, message }) =>
        `${formatList(locationNames)}. ${message}`,
    )
    .join(' ');
}
