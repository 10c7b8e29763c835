import { createListSchema, deviceParamsSchema } from '../api/primitives';
import { defineRoute } from '../api/route';
import { activityZoneSchema, zoneListInputSchema } from './zone';

export const zoneRoutes = {
  listZones: defineRoute({
    method: 'GET',
    path: '/devices/{deviceId}/zones',
    summary: "List a device's activity zones.",
    access: 'member',
    params: deviceParamsSchema,
    response: createListSchema(activityZoneSchema),
  }),
  replaceZones: defineRoute({
    method: 'PUT',
    path: '/devices/{deviceId}/zones',
    summary: "Replace a device's activity zones.",
    access: 'owner',
    requiresPlan: true,
    params: deviceParamsSchema,
    body: zoneListInputSchema,
    response: createListSchema(activityZoneSchema),
  }),
};
