import { z } from 'zod';
import { idSchema, locationParamsSchema } from '../api/primitives';
import { defineRoute } from '../api/route';
import { armingResultSchema } from './armingResult';
import { modeInputSchema, modeSchema } from './mode';

const modeParamsSchema = locationParamsSchema.extend({ modeId: idSchema });

export const modeRoutes = {
  setLocationMode: defineRoute({
    method: 'POST',
    path: '/locations/{locationId}/mode',
    summary:
      'Apply a mode, then wait up to 2 s for online devices to confirm it.',
    access: 'member',
    params: locationParamsSchema,
    body: z.object({ modeId: idSchema }),
    response: armingResultSchema,
  }),
  createMode: defineRoute({
    method: 'POST',
    path: '/locations/{locationId}/modes',
    summary: 'Create a custom mode. Devices that are not listed are fully on.',
    access: 'owner',
    params: locationParamsSchema,
    body: modeInputSchema,
    response: modeSchema,
    status: 201,
  }),
  updateMode: defineRoute({
    method: 'PUT',
    path: '/locations/{locationId}/modes/{modeId}',
    summary:
      "Change the listed devices' rules. Only a custom mode can be renamed.",
    access: 'owner',
    params: modeParamsSchema,
    body: modeInputSchema,
    response: modeSchema,
  }),
  deleteMode: defineRoute({
    method: 'DELETE',
    path: '/locations/{locationId}/modes/{modeId}',
    summary: 'Delete a custom mode that is neither active nor scheduled.',
    access: 'owner',
    params: modeParamsSchema,
  }),
};
