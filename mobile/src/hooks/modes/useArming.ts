import type { ArmingResult, Location, Mode } from '@lintel/domain';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { locationService } from '../../api/services/locationService';
import {
  type ArmingOutcome,
  describeArmingFailure,
  describeArmingResult,
  PENDING_OUTCOME,
} from '../../utils/modes/armingOutcome';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import { useIsMountedRef } from '../useIsMountedRef';

export interface ArmingAttempt extends ArmingOutcome {
  mode: Mode;
  /** The schedule will replace this armed mode with another one. */
  isEndedBySchedule?: boolean;
}

export interface Arming {
  /** The latest attempt at each location. */
  attempts: ArmingAttempt[];
  /** Sends one request. It never rejects, and a failure is never queued. */
  applyMode(location: Location, mode: Mode): Promise<void>;
}

function createAttempt(mode: Mode, result: ArmingResult): ArmingAttempt {
  const nextModeId = result.nextScheduledChange?.modeId ?? mode.id;
  return {
    mode,
    ...describeArmingResult(result, mode.kind),
    isEndedBySchedule: mode.kind !== 'disarmed' && nextModeId !== mode.id,
  };
}

/** A problem that arrives after the caller has unmounted is shown as a toast. */
export function useArming(): Arming {
  const setLocationMode = useApiCall(locationService.endpoints.setLocationMode);
  const [attemptByLocationId, setAttemptByLocationId] = useState<
    Record<string, ArmingAttempt>
  >({});
  const isMountedRef = useIsMountedRef();

  const applyMode = useCallback(
    async ({ id: locationId, name }: Location, mode: Mode) => {
      const recordAttempt = (attempt: ArmingAttempt): void =>
        setAttemptByLocationId(attempts => ({
          ...attempts,
          [locationId]: attempt,
        }));

      recordAttempt({ mode, ...PENDING_OUTCOME });
      const attempt = await setLocationMode({
        params: { locationId },
        body: { modeId: mode.id },
      }).then(
        result => createAttempt(mode, result),
        error => ({ mode, ...describeArmingFailure(error) }),
      );
      recordAttempt(attempt);

      if (isMountedRef.current || attempt.status === 'confirmed') {
        AccessibilityInfo.announceForAccessibility(
          `${name}. ${attempt.message}`,
        );
      } else {
        showToast('warning', name, attempt.message);
      }
    },
    [isMountedRef, setLocationMode],
  );

  return { attempts: Object.values(attemptByLocationId), applyMode };
}
