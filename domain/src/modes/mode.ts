import { z } from 'zod';
import { createTextSchema, idSchema } from '../api/primitives';
import { MAX_DEVICES_PER_LOCATION } from '../devices/device';

export const MAX_MODES_PER_LOCATION = 20;

export const BUILT_IN_MODE_KINDS = ['away', 'home', 'disarmed'] as const;
export type BuiltInModeKind = (typeof BUILT_IN_MODE_KINDS)[number];

export const BUILT_IN_MODE_NAMES: Record<BuiltInModeKind, string> = {
  away: 'Armed Away',
  home: 'Armed Home',
  disarmed: 'Disarmed',
};

const modeKindSchema = z.enum([...BUILT_IN_MODE_KINDS, 'custom']);
export type ModeKind = z.infer<typeof modeKindSchema>;

const deviceRuleSchema = z.object({
  deviceId: idSchema,
  motion: z.boolean(),
  record: z.boolean(),
  notify: z.boolean(),
});
export type DeviceRule = z.infer<typeof deviceRuleSchema>;

export const modeInputSchema = z.object({
  name: createTextSchema('a name', 30),
  deviceRules: z
    .array(deviceRuleSchema)
    .max(MAX_DEVICES_PER_LOCATION)
    .refine(
      rules => new Set(rules.map(rule => rule.deviceId)).size === rules.length,
      'List each device once.',
    ),
});
export type ModeInput = z.infer<typeof modeInputSchema>;

export const modeSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  name: z.string(),
  kind: modeKindSchema,
  deviceRules: z.array(deviceRuleSchema),
});
export type Mode = z.infer<typeof modeSchema>;
