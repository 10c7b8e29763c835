import {
  type AgentCase,
  type CaseAction,
  isCaseActionAllowed,
} from '@lintel/domain';
import { BadgeCheck, Check, Hand, Truck, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { useQueue } from '../../lib/hooks/useQueue';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/FormDialog';
import { CloseCaseDialog, DispatchDialog } from './CaseDialogs';

export function CaseActions({
  agentCase,
}: {
  agentCase: AgentCase;
}): ReactNode {
  const { id, agent, type, status, confirmed, waitingSince } = agentCase;
  const { staffMember } = useQueue();
  const params = { caseId: id };

  const isOwnCase = agent?.id === staffMember.id;
  const isAllowed = (action: CaseAction): boolean =>
    isCaseActionAllowed(agentCase, action);
  const canClaim =
    isAllowed('claim') && (!agent || (isOwnCase && waitingSince !== null));
  const canRelease =
    isAllowed('release') &&
    agent !== null &&
    (isOwnCase || staffMember.role === 'operator');
  const canConfirm =
    isOwnCase && isAllowed('confirm') && type === 'alarm' && !confirmed;

  return (
    <div className="flex flex-wrap gap-2 empty:hidden max-sm:w-full max-sm:*:grow">
      {canClaim && (
        <ActionButton
          variant="primary"
          icon={Hand}
          action={() => callApi('claimCase', { params })}
        >
          {isOwnCase ? 'Acknowledge new activity' : 'Claim'}
        </ActionButton>
      )}
      <DispatchDialog
        agentCase={agentCase}
        trigger={
          isOwnCase &&
          isAllowed('dispatch') && (
            <Button
              variant={status === 'dispatched' ? 'secondary' : 'emergency'}
              icon={Truck}
            >
              {status === 'dispatched' ? 'Dispatch again' : 'Dispatch'}
            </Button>
          )
        }
      />
      <ConfirmDialog
        trigger={canConfirm && <Button icon={BadgeCheck}>Confirm alarm</Button>}
        title="Confirm this alarm?"
        description="The household is told. If an alarm centre is connected, it receives a verified burglary signal and may send the police."
        submitLabel="Confirm alarm"
        successMessage="Alarm confirmed"
        onSubmit={() => callApi('confirmAlarm', { params })}
      />
      <CloseCaseDialog
        agentCase={agentCase}
        trigger={
          isOwnCase &&
          isAllowed('close') && <Button icon={Check}>Close case</Button>
        }
      />
      {canRelease && (
        <ActionButton
          icon={Undo2}
          action={() => callApi('releaseCase', { params })}
          successMessage="The case is back in the queue"
        >
          Return to queue
        </ActionButton>
      )}
    </div>
  );
}
