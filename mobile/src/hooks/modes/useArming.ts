import type { Location } from '@lintel/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { locationService } from '../../api/services/locationService';
import { armingRequested, armingSettled } from '../../store/slices/armingSlice';
import { handleInBatches } from '../../utils/batches';
import {
  type ArmingAttempt,
  type ArmingRequest,
  createAnsweredAttempt,
  describeAttempts,
  groupByOutcome,
} from '../../utils/modes/armingAttempts';
import {
  describeArmingFailure,
  PENDING_OUTCOME,
} from '../../utils/modes/armingOutcome';
import { formatList } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import { useIsMountedRef } from '../useIsMountedRef';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Rendering each response alone would delay the remaining ones. A slow location delays the others by at most this. */
const RESULT_BATCH_INTERVAL_MS = 500;

interface Arming {
  /** The latest attempt at each location. */
  attempts: ArmingAttempt[];
  /** Sends one request per location. It never rejects, and a failure is never queued. */
  applyModes(requests: ArmingRequest[]): Promise<void>;
}

function listLocationIds(requests: ArmingRequest[]): string[] {
  return requests.map(({ mode }) => mode.locationId);
}

function showProblemToast(problems: ArmingAttempt[]): void {
  showToast(
    'warning',
    formatList(problems.map(({ locationName }) => locationName)),
    groupByOutcome(problems)
      .map(({ message }) => message)
      .join(' '),
  );
}

/** A problem that arrives after the caller has unmounted is shown as a toast. */
export function useArming(): Arming {
  const dispatch = useAppDispatch();
  const setLocationMode = useApiCall(locationService.endpoints.setLocationMode);
  const [attemptByLocationId, setAttemptByLocationId] = useState<
    Record<string, ArmingAttempt>
  >({});
  const isMountedRef = useIsMountedRef();

  function recordAttempts(attempts: ArmingAttempt[]): void {
    const entries = attempts.map(
      attempt => [attempt.mode.locationId, attempt] as const,
    );
    setAttemptByLocationId(previous => ({
      ...previous,
      ...Object.fromEntries(entries),
    }));
  }

  function sendRequest(request: ArmingRequest): Promise<ArmingAttempt> {
    const { id: modeId, locationId } = request.mode;
    return setLocationMode({ params: { locationId }, body: { modeId } }).then(
      result => createAnsweredAttempt(request, result),
      error => ({ ...request, ...describeArmingFailure(error) }),
    );
  }

  function handleSettledAttempts(attempts: ArmingAttempt[]): void {
    recordAttempts(attempts);
    dispatch(
      armingSettled({
        locationIds: listLocationIds(attempts),
        results: attempts.flatMap(({ result }) => result ?? []),
      }),
    );
    const problems = attempts.filter(({ status }) => status !== 'confirmed');
    if (isMountedRef.current || problems.length === 0) {
      AccessibilityInfo.announceForAccessibility(describeAttempts(attempts));
    } else {
      showProblemToast(problems);
    }
  }

  function applyModes(requests: ArmingRequest[]): Promise<void> {
    recordAttempts(
      requests.map(request => ({ ...request, ...PENDING_OUTCOME })),
    );
    dispatch(armingRequested(listLocationIds(requests)));
    return handleInBatches(
      requests.map(sendRequest),
      RESULT_BATCH_INTERVAL_MS,
      handleSettledAttempts,
    );
  }

  return { attempts: Object.values(attemptByLocationId), applyModes };
}

/** True while a request for one of `locations` is pending, even one from a picker that has closed. */
export function useIsArming(locations: Location[]): boolean {
  return useAppSelector(({ arming }) =>
    locations.some(({ id }) => arming.pendingLocationIds.includes(id)),
  );
}
