import {
  type AgentCase,
  describeHandOff,
  type HandOff,
  isCaseOpen,
} from '@lintel/domain';
import { Ban, CircleX, GraduationCap, RadioTower } from 'lucide-react';
import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { CancelCallBanner } from './CancelCallBanner';

function HandOffBanner({ handOff }: { handOff: HandOff }): ReactNode {
  const { state, cancelState } = handOff;
  const hasFailed = state === 'failed' && !cancelState;
  return (
    <Banner
      tint={hasFailed ? 'red' : 'blue'}
      icon={RadioTower}
      title={describeHandOff(handOff)}
    >
      {hasFailed && 'Phone the alarm centre now, and tell an operator.'}
      {state === 'received' &&
        !cancelState &&
        'That does not mean that they have sent anyone.'}
    </Banner>
  );
}

export function CancelledBanner(): ReactNode {
  return (
    <Banner tint="red" icon={CircleX} title="The household cancelled this case">
      If you have already called an agency, call them back.
    </Banner>
  );
}

export function CaseBanners({
  agentCase,
}: {
  agentCase: AgentCase;
}): ReactNode {
  const { id, practice, dispatchable, status, handOff, undeliveredCancel } =
    agentCase;
  if (practice) {
    return (
      <Banner tint="orange" icon={GraduationCap} title="This is a practice run">
        Go through the usual steps with the household, but call no agency.
      </Banner>
    );
  }
  return (
    <>
      {status === 'cancelled' && <CancelledBanner />}
      {!dispatchable && isCaseOpen(agentCase) && (
        <Banner
          tint="orange"
          icon={Ban}
          title="Responders cannot be sent to this home"
        >
          It is outside the United States or has no address. Review the video
          and call the contacts.
        </Banner>
      )}
      {undeliveredCancel ? (
        <CancelCallBanner caseId={id} {...undeliveredCancel} />
      ) : (
        handOff && <HandOffBanner handOff={handOff} />
      )}
    </>
  );
}
