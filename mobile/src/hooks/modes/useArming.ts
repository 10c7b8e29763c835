import type { ArmingResult, Mode } from '@lintel/domain';
import { useState } from 'react';
import { locationService } from '../../api/services/locationService';
import {
  type ArmingOutcome,
  describeArmingFailure,
  describeArmingResult,
  PENDING_OUTCOME,
} from '../../utils/modes/armingOutcome';
import { useApiCall } from '../useApiCall';

export interface ArmingAttempt extends ArmingOutcome {
  mode: Mode;
  /** The schedule will replace this armed mode with another one. */
  isEndedBySchedule?: boolean;
}

interface Arming {
  attemptByLocationId: Partial<Record<string, ArmingAttempt>>;
  /** Sends one request to the mode's location. It never rejects, and a failure is never queued. */
  applyMode(mode: Mode): Promise<ArmingAttempt>;
}

function createAttempt(mode: Mode, result: ArmingResult): ArmingAttempt {
  const nextModeId = result.nextScheduledChange?.modeId ?? mode.id;
  return {
    mode,
    ...describeArmingResult(result, mode.kind),
    isEndedBySchedule: mode.kind !== 'disarmed' && nextModeId !== mode.id,
  };
}

export function useArming(): Arming {
  const setLocationMode = useApiCall(locationService.endpoints.setLocationMode);
  const [attemptByLocationId, setAttemptByLocationId] = useState({});

  function recordAttempt(attempt: ArmingAttempt): ArmingAttempt {
    setAttemptByLocationId(attempts => ({
      ...attempts,
      [attempt.mode.locationId]: attempt,
    }));
    return attempt;
  }

  async function applyMode(mode: Mode): Promise<ArmingAttempt> {
    recordAttempt({ mode, ...PENDING_OUTCOME });
    try {
      const result = await setLocationMode({
        params: { locationId: mode.locationId },
        body: { modeId: mode.id },
      });
      return recordAttempt(createAttempt(mode, result));
    } catch (error) {
      return recordAttempt({ mode, ...describeArmingFailure(error) });
    }
  }

  return { attemptByLocationId, applyMode };
}
