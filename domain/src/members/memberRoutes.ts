import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  locationParamsSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { locationSchema } from '../locations/location';
import {
  invitationInputSchema,
  invitationSchema,
  membershipSchema,
  roleSchema,
} from './membership';

const memberParamsSchema = locationParamsSchema.extend({
  membershipId: idSchema,
});
const invitationParamsSchema = z.object({ invitationId: idSchema });

export const memberRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/members',
    summary: 'List members and pending invitations.',
    access: 'owner',
    params: locationParamsSchema,
    response: createListSchema(membershipSchema),
  }),
  inviteMember: defineRoute({
    method: 'POST',
    path: '/locations/{locationId}/members',
    summary: 'Invite someone by e-mail.',
    access: 'owner',
    params: locationParamsSchema,
    body: invitationInputSchema,
    response: membershipSchema,
    status: 201,
  }),
  setMemberRole: defineRoute({
    method: 'PATCH',
    path: '/locations/{locationId}/members/{membershipId}',
    summary: "Change a role. The location's ownerId always stays an owner.",
    access: 'owner',
    params: memberParamsSchema,
    body: z.object({ role: roleSchema }),
    response: membershipSchema,
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/locations/{locationId}/members/{membershipId}',
    summary: 'Remove a member or withdraw an invitation.',
    access: 'owner',
    params: memberParamsSchema,
  }),
  leaveLocation: defineRoute({
    method: 'POST',
    path: '/locations/{locationId}/leave',
    summary: "Give up access to someone else's location.",
    access: 'member',
    params: locationParamsSchema,
  }),
  listInvitations: defineRoute({
    method: 'GET',
    path: '/invitations',
    summary: "List the pending invitations to the user's address.",
    access: 'user',
    response: createListSchema(invitationSchema),
  }),
  acceptInvitation: defineRoute({
    method: 'POST',
    path: '/invitations/{invitationId}/accept',
    summary: 'Join a location.',
    access: 'user',
    params: invitationParamsSchema,
    response: locationSchema,
  }),
  declineInvitation: defineRoute({
    method: 'DELETE',
    path: '/invitations/{invitationId}',
    summary: 'Decline an invitation.',
    access: 'user',
    params: invitationParamsSchema,
  }),
};
