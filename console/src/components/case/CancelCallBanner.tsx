import { PhoneCall, RadioTower } from 'lucide-react';
import type { ReactNode } from 'react';
import { callApi } from '../../lib/apiClient';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/FormDialog';

interface CancelCallBannerProps {
  caseId: string;
  accountNumber: string;
}

export function CancelCallBanner({
  caseId,
  accountNumber,
}: CancelCallBannerProps): ReactNode {
  return (
    <Banner
      tint="red"
      icon={RadioTower}
      title="The cancellation has not reached the alarm centre"
      action={
        <ConfirmDialog
          trigger={<Button icon={PhoneCall}>I have phoned them</Button>}
          title="Has the alarm centre taken the cancellation?"
          description="The household is told that it has, and the case leaves the queue."
          submitLabel="Record call"
          successMessage="Call recorded"
          onSubmit={() => callApi('recordCancelCall', { params: { caseId } })}
        />
      }
    >
      Phone them now, and cancel the alarm for account {accountNumber}.
    </Banner>
  );
}
