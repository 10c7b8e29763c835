import { z } from 'zod';
import { signInCodeSchema } from '../accounts/signIn';
import { emailSchema, idSchema } from '../api/primitives';
import { defineRoute } from '../api/route';
import { caseParamsSchema } from '../cases/emergencyCase';
import { safeWordInputSchema } from '../cases/monitoring';
import { liveOptionsSchema, liveSessionSchema } from '../live/liveRoutes';
import {
  agentCaseSchema,
  caseClipSchema,
  caseNoteInputSchema,
  caseQueueSchema,
  closeCaseInputSchema,
  dispatchInputSchema,
} from './agentCase';

const CASE_ACTION = {
  method: 'POST',
  access: 'agent',
  params: caseParamsSchema,
} as const;

export const agentRoutes = {
  requestStaffCode: defineRoute({
    method: 'POST',
    path: '/staff/auth/otp/request',
    summary:
      'Mail a one-time code to a staff member. The answer is the same for any address.',
    access: 'public',
    body: z.object({ email: emailSchema }),
    status: 202,
  }),
  verifyStaffCode: defineRoute({
    method: 'POST',
    path: '/staff/auth/otp/verify',
    summary: 'Exchange a one-time code for a staff session.',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string() }),
  }),
  signOutStaff: defineRoute({
    method: 'POST',
    path: '/staff/auth/sign-out',
    summary: 'Revoke the current staff session.',
    access: 'agent',
  }),
  setOnDuty: defineRoute({
    method: 'PUT',
    path: '/staff/duty',
    summary:
      "Go on or off duty. An off-duty agent's cases return to the queue.",
    access: 'agent',
    body: z.object({ onDuty: z.boolean() }),
  }),
  watchQueue: defineRoute({
    method: 'GET',
    path: '/staff/queue',
    summary:
      'Get the cases that need an agent. Given the current revision, it waits for a change first.',
    access: 'agent',
    query: z.object({ revision: z.string().max(100).optional() }),
    response: caseQueueSchema,
  }),
  getAgentCase: defineRoute({
    method: 'GET',
    path: '/staff/cases/{caseId}',
    summary: "Get a case. Only its own agent gets the household's details.",
    access: 'agent',
    params: caseParamsSchema,
    response: agentCaseSchema,
  }),
  claimCase: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/claim',
    summary:
      'Take a case, or acknowledge its new activity. 409 when another agent has it.',
  }),
  releaseCase: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/release',
    summary: "Return a case to the queue. An operator can return any agent's.",
  }),
  addCaseNote: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/notes',
    summary: 'Send a note to the household.',
    body: caseNoteInputSchema,
  }),
  checkSafeWord: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/safe-word-check',
    summary: "Compare what a contact said with the location's safe word.",
    body: safeWordInputSchema,
    response: z.object({ matches: z.boolean() }),
  }),
  confirmAlarm: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/confirm',
    summary:
      'Confirm an automatic alarm, which hands it to the alarm centre as verified.',
  }),
  dispatchCase: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/dispatch',
    summary:
      'Record that an agency is responding. 409 when the household cancelled first.',
    body: dispatchInputSchema,
  }),
  closeCase: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/close',
    summary: 'Close a case with an outcome.',
    body: closeCaseInputSchema,
  }),
  recordCancelCall: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/cancel-call',
    summary:
      "Record that the alarm centre has taken the case's cancellation by phone.",
  }),
  openCaseClip: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/events/{eventId}/clip',
    summary:
      "Issue the URLs of an open case's event, and record that in the location's history.",
    params: caseParamsSchema.extend({ eventId: idSchema }),
    response: caseClipSchema,
  }),
  startAgentLiveSession: defineRoute({
    ...CASE_ACTION,
    path: '/staff/cases/{caseId}/devices/{deviceId}/live',
    summary:
      "Issue the URLs of an armed camera's live video, and record that in the location's history.",
    params: caseParamsSchema.extend({ deviceId: idSchema }),
    body: liveOptionsSchema.extend({
      /** A player's automatic retry. It gets 410 instead of starting another 20 minutes. */
      reconnect: z.boolean().default(false),
    }),
    response: liveSessionSchema,
  }),
};
