import type { ArmingResult, ModeKind } from '@lintel/domain';
import { getErrorMessage, hasErrorReason } from '../errors';
import { formatList } from '../text';

export interface ArmingOutcome {
  /** `unconfirmed`: the server stored the mode, but no camera is known to run it. */
  status: 'pending' | 'confirmed' | 'partial' | 'unconfirmed' | 'failed';
  message: string;
}

export const PENDING_OUTCOME: ArmingOutcome = {
  status: 'pending',
  message: 'Waiting for an answer…',
};

export function isRetryable({ status }: ArmingOutcome): boolean {
  return status === 'failed' || status === 'unconfirmed';
}

function listNames(devices: { name: string }[]): string {
  return formatList(devices.map(({ name }) => name));
}

function listWarnings(
  { offlineDevices, unconfirmedDevices }: ArmingResult,
  verb: string,
): string[] {
  const warnings: string[] = [];
  if (offlineDevices.length === 1) {
    warnings.push(
      `${listNames(offlineDevices)} is offline and will ${verb} when it reconnects.`,
    );
  } else if (offlineDevices.length > 1) {
    warnings.push(
      `${listNames(offlineDevices)} are offline and will ${verb} when they reconnect.`,
    );
  }
  if (unconfirmedDevices.length > 0) {
    warnings.push(`No answer yet from ${listNames(unconfirmedDevices)}.`);
  }
  return warnings;
}

export function describeArmingResult(
  result: ArmingResult,
  kind: ModeKind,
): ArmingOutcome {
  const [verb, summary] =
    kind === 'disarmed' ? ['disarm', 'Disarmed.'] : ['arm', 'Armed.'];
  const warnings = listWarnings(result, verb).join(' ');
  const hasConfirmation = result.confirmedDevices.length > 0;
  if (!warnings) {
    const message = hasConfirmation
      ? summary
      : 'Mode set. No cameras here yet.';
    return { status: 'confirmed', message };
  }
  return hasConfirmation
    ? { status: 'partial', message: `${summary} ${warnings}` }
    : { status: 'unconfirmed', message: `Not confirmed. ${warnings}` };
}

export function describeArmingFailure(error: unknown): ArmingOutcome {
  // Without a response, the request may or may not have been applied.
  const message = hasErrorReason(error, 'timeout', 'unreachable')
    ? 'No answer. Not confirmed.'
    : `Not confirmed. ${getErrorMessage(error)}`;
  return { status: 'failed', message };
}
