import {
  type InvitationInput,
  invitationInputSchema,
  type Location,
  type Membership,
  type Page,
  type Role,
} from '@lintel/domain';
import { memberService } from '../../api/services/memberService';
import { showToast } from '../../utils/toast';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';
import { useScreenExit } from '../useScreenExit';

const { endpoints } = memberService;

export function useMembers(locationId: string): QueryResult<Page<Membership>> {
  return memberService.useListMembersQuery({ params: { locationId } });
}

export function useInvitationForm(
  locationId: string,
): SchemaForm<InvitationInput, InvitationInput> {
  const { closeScreen } = useScreenExit();
  const inviteMember = useApiCall(endpoints.inviteMember);
  return useSchemaForm({
    schema: invitationInputSchema,
    defaultValues: { email: '', role: 'member' },
    async onSubmit(body) {
      await inviteMember({ params: { locationId }, body });
      showToast(
        'success',
        'Invited',
        `An email is on its way to ${body.email}.`,
      );
      closeScreen();
    },
  });
}

export function useMemberActions(member: Membership): {
  roleChange: AsyncAction<[role: Role]>;
  removal: AsyncAction;
} {
  const setMemberRole = useApiCall(endpoints.setMemberRole);
  const removeMember = useApiCall(endpoints.removeMember);
  const params = { locationId: member.locationId, membershipId: member.id };

  const roleChange = useAsyncAction('Could not change the role', (role: Role) =>
    setMemberRole({ params, body: { role } }),
  );
  const removal = useConfirmedAction(
    member.status === 'pending'
      ? {
          title: 'Withdraw this invitation?',
          message: `${member.invitedEmail} will no longer be able to join.`,
          confirmLabel: 'Withdraw',
          failureTitle: 'Could not withdraw the invitation',
        }
      : {
          title: `Remove ${member.displayName}?`,
          message: 'They lose access to this location at once.',
          confirmLabel: 'Remove',
          failureTitle: `Could not remove ${member.displayName}`,
        },
    () => removeMember({ params }),
  );
  return { roleChange, removal };
}

export function useLeaveLocation({ id, name }: Location): AsyncAction {
  const { returnToTabs } = useScreenExit();
  const leaveLocation = useApiCall(endpoints.leaveLocation);
  return useConfirmedAction(
    {
      title: `Leave ${name}?`,
      message:
        'You lose its cameras and alerts. To come back, you need a new invitation.',
      confirmLabel: 'Leave',
      failureTitle: `Could not leave ${name}`,
    },
    async () => {
      await leaveLocation({ params: { locationId: id } });
      showToast('success', `You left ${name}`);
      returnToTabs();
    },
  );
}
