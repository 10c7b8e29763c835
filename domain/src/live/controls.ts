import { z } from 'zod';
import { deviceParamsSchema } from '../api/primitives';
import { defineHubCommand } from '../sockets/hubCommand';

/** The hub stops a siren after this long, whether or not the server is reachable. */
export const SIREN_DURATION_SEC = 30;

/** Below the app's request timeout, so that the user sees the cause. */
const CONTROL_TIMEOUT_MS = 7000;

export const switchInputSchema = z.object({ on: z.boolean() });

/** What the camera last confirmed to the hub. */
export const controlStateSchema = z.object({
  sirenOn: z.boolean(),
  sirenRemainingSec: z.int().min(0),
  lightOn: z.boolean(),
});
export type ControlState = z.infer<typeof controlStateSchema>;

export const getControlsCommand = defineHubCommand({
  name: 'getControls',
  params: deviceParamsSchema,
  result: controlStateSchema,
  timeoutMs: CONTROL_TIMEOUT_MS,
});

export const setControlCommand = defineHubCommand({
  name: 'setControl',
  params: deviceParamsSchema.extend({
    control: z.enum(['siren', 'light']),
    on: z.boolean(),
  }),
  result: controlStateSchema,
  timeoutMs: CONTROL_TIMEOUT_MS,
});
