import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { invitationMailJob, sendInvitationMail } from './invitationMail';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  listInvitations,
} from './invitationService';
import {
  leaveLocation,
  listMembers,
  removeMember,
  setMemberRole,
} from './memberService';

export function registerMembers({
  context,
  handleRoute,
  handleJob,
}: FeatureHost): void {
  handleRoute(routes.listMembers, ({ caller }) =>
    listMembers(context, caller.locationId),
  );
  handleRoute(routes.inviteMember, ({ caller, body }) =>
    inviteMember(context, caller, body),
  );
  handleRoute(routes.setMemberRole, ({ caller, params, body }) =>
    setMemberRole(context, caller, params.membershipId, body.role),
  );
  handleRoute(routes.removeMember, ({ caller, params }) =>
    removeMember(context, caller, params.membershipId),
  );
  handleRoute(routes.leaveLocation, ({ caller }) =>
    leaveLocation(context, caller),
  );
  handleRoute(routes.listInvitations, ({ caller }) =>
    listInvitations(context, caller.email),
  );
  handleRoute(routes.acceptInvitation, ({ caller, params }) =>
    acceptInvitation(context, caller, params.invitationId),
  );
  handleRoute(routes.declineInvitation, ({ caller, params }) =>
    declineInvitation(context, caller, params.invitationId),
  );
  handleJob(invitationMailJob, payload => sendInvitationMail(context, payload));
}
