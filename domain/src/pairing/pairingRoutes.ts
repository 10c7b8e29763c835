import { z } from 'zod';
import {
  createListSchema,
  deviceParamsSchema,
  idSchema,
  locationParamsSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import {
  deviceInputSchema,
  deviceSchema,
  deviceTypeSchema,
} from '../devices/device';
import { hubRegistrationSchema, hubSchema } from './hub';
import {
  cameraProbeSchema,
  discoveredCameraSchema,
  probeRequestSchema,
} from './pairingCommands';

const hubParamsSchema = z.object({ hubId: idSchema });

export const pairingRoutes = {
  registerHub: defineRoute({
    method: 'POST',
    path: '/hubs/register',
    summary: 'Register an unclaimed hub. A repeated request changes nothing.',
    access: 'public',
    body: hubRegistrationSchema,
  }),
  claimHub: defineRoute({
    method: 'POST',
    path: '/hubs/claim',
    summary:
      'Become the owner of a hub. Answers 404 until the hub has registered, and 409 if another user owns it.',
    access: 'user',
    body: hubRegistrationSchema.pick({ claimToken: true }),
    response: hubSchema,
  }),
  listHubs: defineRoute({
    method: 'GET',
    path: '/hubs',
    summary: "List the user's hubs.",
    access: 'user',
    response: createListSchema(hubSchema),
  }),
  deleteHub: defineRoute({
    method: 'DELETE',
    path: '/hubs/{hubId}',
    summary: "Remove a hub's devices, and release the hub for another claim.",
    access: 'user',
    params: hubParamsSchema,
  }),
  discoverCameras: defineRoute({
    method: 'GET',
    path: '/hubs/{hubId}/discovered-cameras',
    summary: "Search the hub's network for ONVIF cameras.",
    access: 'user',
    params: hubParamsSchema,
    response: createListSchema(discoveredCameraSchema),
  }),
  probeCamera: defineRoute({
    method: 'POST',
    path: '/hubs/{hubId}/probes',
    summary:
      'Make the hub sign in to a camera and describe it. This can take 25 seconds.',
    access: 'user',
    params: hubParamsSchema,
    body: probeRequestSchema,
    response: cameraProbeSchema,
  }),
  createDevice: defineRoute({
    method: 'POST',
    path: '/locations/{locationId}/devices',
    summary:
      'Add a probed camera to a location. A repeated request returns the same device.',
    access: 'owner',
    params: locationParamsSchema,
    body: deviceInputSchema.extend({
      hubId: idSchema,
      probeId: idSchema,
      type: deviceTypeSchema,
    }),
    response: deviceSchema,
    status: 201,
  }),
  reconnectDevice: defineRoute({
    method: 'PUT',
    path: '/devices/{deviceId}/connection',
    summary:
      "Replace a device's camera address and password with those of a probe.",
    access: 'owner',
    params: deviceParamsSchema,
    body: z.object({ probeId: idSchema }),
  }),
};
