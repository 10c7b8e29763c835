import {
  type AgentCase,
  CASE_OUTCOME_NAMES,
  closeCaseInputSchema,
  dispatchInputSchema,
  isAllClearOutcome,
} from '@lintel/domain';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { Banner } from '../ui/Banner';
import { RadioField, TextField } from '../ui/Fields';
import { FormDialog } from '../ui/FormDialog';
import { CancelledBanner } from './CaseBanners';

interface CaseDialogProps {
  agentCase: AgentCase;
  trigger: ReactNode;
}

export function DispatchDialog({
  agentCase: { id, status, premises },
  trigger,
}: CaseDialogProps): ReactNode {
  return (
    <FormDialog
      trigger={trigger}
      title="Record the dispatch"
      description="Call the agency first. Once you record this, the household is told that help is on the way and can no longer cancel."
      schema={dispatchInputSchema}
      submitLabel="Record dispatch"
      submitVariant="emergency"
      successMessage="Dispatch recorded"
      onSubmit={body =>
        callApi('dispatchCase', { params: { caseId: id }, body })
      }
    >
      {premises && (
        <p className="rounded-xl bg-background p-3 font-semibold">
          {premises.dispatchAddress}
        </p>
      )}
      {status === 'cancelled' && <CancelledBanner />}
      {!premises && status !== 'cancelled' && (
        <Banner tint="red" icon={Undo2} title="This case is no longer yours">
          It went back to the queue. Go back to see who has it, or to claim it
          again.
        </Banner>
      )}
      <TextField name="agency" label="Agency" />
      <TextField
        name="reference"
        label="Reference"
        hint="The incident number, or the dispatcher’s name or number."
      />
    </FormDialog>
  );
}

export function CloseCaseDialog({
  agentCase: { id, practice, handOff },
  trigger,
}: CaseDialogProps): ReactNode {
  const options = closeCaseInputSchema.shape.outcome.options
    .filter(outcome => practice === (outcome === 'practiceCompleted'))
    .map(outcome => ({
      value: outcome,
      label: CASE_OUTCOME_NAMES[outcome],
      hint:
        handOff && isAllClearOutcome(outcome)
          ? 'Also cancels it at the alarm centre.'
          : undefined,
    }));
  return (
    <FormDialog
      trigger={trigger}
      title="Close this case"
      description="The household sees the outcome, and your access to their video ends."
      schema={closeCaseInputSchema}
      defaultValues={{ outcome: practice ? 'practiceCompleted' : undefined }}
      submitLabel="Close case"
      successMessage="Case closed"
      onSubmit={body => callApi('closeCase', { params: { caseId: id }, body })}
    >
      <RadioField name="outcome" label="Outcome" options={options} />
      <TextField name="note" label="Note (optional)" multiline />
    </FormDialog>
  );
}
