import {
  createListSchema,
  locationParamsSchema,
  pageQuerySchema,
} from '../api/primitives';
import { defineRoute } from '../api/route';
import { historyEntrySchema } from './history';
import {
  locationInputSchema,
  locationSchema,
  newLocationInputSchema,
} from './location';

export const locationRoutes = {
  listLocations: defineRoute({
    method: 'GET',
    path: '/locations',
    summary: "List the user's locations with their modes.",
    access: 'user',
    response: createListSchema(locationSchema),
  }),
  createLocation: defineRoute({
    method: 'POST',
    path: '/locations',
    summary: 'Create a disarmed location with the three built-in modes.',
    access: 'user',
    body: newLocationInputSchema,
    response: locationSchema,
    status: 201,
  }),
  updateLocation: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}',
    summary: 'Change the name, time zone, country and address.',
    access: 'owner',
    params: locationParamsSchema,
    body: locationInputSchema,
    response: locationSchema,
  }),
  deleteLocation: defineRoute({
    method: 'DELETE',
    path: '/locations/{locationId}',
    summary: 'Delete a location with its devices, events and media.',
    access: 'owner',
    params: locationParamsSchema,
  }),
  listHistory: defineRoute({
    method: 'GET',
    path: '/locations/{locationId}/history',
    summary: 'List who or what changed the location, newest first.',
    access: 'member',
    params: locationParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(historyEntrySchema),
  }),
};
