import {
  createListSchema,
  locationParamsSchema,
  pageQuerySchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import {
  caseParamsSchema,
  caseRequestSchema,
  emergencyCaseSchema,
  responderAvailabilitySchema,
} from './emergencyCase';
import {
  monitoringSchema,
  monitoringSettingsSchema,
  monitoringStatusSchema,
  safeWordInputSchema,
} from './monitoring';

export const caseRoutes = {
  getResponderAvailability: defineRoute({
    method: 'GET',
    path: '/emergency/availability',
    summary:
      'Report whether an agent or an alarm centre would receive a case now.',
    access: 'user',
    response: responderAvailabilitySchema,
  }),
  createCase: defineRoute({
    method: 'POST',
    path: '/emergency/cases',
    summary:
      'Open a case, or join the open case of the same type. It is never rate limited.',
    access: 'member',
    body: caseRequestSchema,
    response: emergencyCaseSchema,
  }),
  getCase: defineRoute({
    method: 'GET',
    path: '/emergency/cases/{caseId}',
    summary: 'Get a case with its timeline and hand-off state.',
    access: 'member',
    params: caseParamsSchema,
    response: emergencyCaseSchema,
  }),
  cancelCase: defineRoute({
    method: 'POST',
    path: '/emergency/cases/{caseId}/cancel',
    summary: 'Cancel a case. 409 once it is dispatched or closed.',
    access: 'member',
    params: caseParamsSchema,
    response: emergencyCaseSchema,
  }),
  listCases: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/cases',
    summary: "List a location's cases, newest first.",
    access: 'member',
    params: locationParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(emergencyCaseSchema),
  }),
  getMonitoringStatus: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/monitoring/status',
    summary: 'Report whether monitoring protects the location now.',
    access: 'member',
    params: locationParamsSchema,
    response: monitoringStatusSchema,
  }),
  getMonitoring: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/monitoring',
    summary: "Get a location's monitoring settings and status.",
    access: 'owner',
    params: locationParamsSchema,
    response: monitoringSchema,
  }),
  setMonitoring: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}/monitoring',
    summary: 'Replace the monitoring settings. Switching it on needs a plan.',
    access: 'owner',
    params: locationParamsSchema,
    body: monitoringSettingsSchema,
    response: monitoringSchema,
  }),
  setSafeWord: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}/monitoring/safe-word',
    summary: 'Set the safe word. It is stored hashed and cannot be read back.',
    access: 'owner',
    params: locationParamsSchema,
    body: safeWordInputSchema,
  }),
  deleteSafeWord: defineRoute({
    method: 'DELETE',
    path: '/locations/{locationId}/monitoring/safe-word',
    summary: 'Remove the safe word.',
    access: 'owner',
    params: locationParamsSchema,
  }),
};
