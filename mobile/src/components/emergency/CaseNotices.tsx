import {
  describeHandOff,
  type EmergencyCase,
  isCaseOpen,
} from '@lintel/domain';
import type { ReactElement } from 'react';
import { Banner } from '../common';

export function CaseNotices({
  emergencyCase,
}: {
  emergencyCase: EmergencyCase;
}): ReactElement {
  const { unanswered, handOff, dispatchable, practice } = emergencyCase;
  const isActiveEmergency = isCaseOpen(emergencyCase) && !practice;
  const hasHandOffFailed =
    (handOff?.cancelState ?? handOff?.state) === 'failed';
  return (
    <>
      {isActiveEmergency && unanswered && (
        <Banner
          icon="error"
          tint="red"
          message={`No agent has answered. Call ${dispatchable ? '911' : 'emergency services'} if you need help.`}
        />
      )}
      {handOff && (
        <Banner
          icon={hasHandOffFailed ? 'error' : 'cell-tower'}
          tint={hasHandOffFailed ? 'red' : 'blue'}
          message={describeHandOff(handOff)}
        />
      )}
      {isActiveEmergency && !dispatchable && (
        <Banner
          icon="info"
          tint="orange"
          message="Agents can call your contacts, but they can’t send help to this location."
        />
      )}
    </>
  );
}
