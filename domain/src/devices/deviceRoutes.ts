import {
  createListSchema,
  deviceParamsSchema,
  locationParamsSchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { deviceInputSchema, deviceSchema } from './device';

export const deviceRoutes = {
  listDevices: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/devices',
    summary: "List a location's devices.",
    access: 'member',
    params: locationParamsSchema,
    response: createListSchema(deviceSchema),
  }),
  updateDevice: defineRoute({
    method: 'PUT',
    path: '/devices/{deviceId}',
    summary:
      "Change the name and placement. A new placement resets the device's Armed Home rule.",
    access: 'owner',
    params: deviceParamsSchema,
    body: deviceInputSchema,
    response: deviceSchema,
  }),
  deleteDevice: defineRoute({
    method: 'DELETE',
    path: '/devices/{deviceId}',
    summary: 'Remove a device with its events and media.',
    access: 'owner',
    params: deviceParamsSchema,
  }),
};
