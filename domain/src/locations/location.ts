import { countries } from 'countries-list';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../api/primitives';
import { roleSchema } from '../members/membership';
import { modeSchema } from '../modes/mode';

export const MAX_LOCATIONS_PER_OWNER = 250;

function isIanaTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Engines also accept offsets and abbreviations, which are ambiguous or ignore daylight saving.
  const isAbbreviation = /^(?!UTC|GMT)[a-z]{3}$/i.test(timeZone);
  return /^[a-z]/i.test(timeZone) && !isAbbreviation;
}

export const locationInputSchema = z.object({
  name: createTextSchema('a name', 40),
  timeZone: z
    .string('Choose a time zone.')
    .trim()
    .refine(isIanaTimeZone, 'Choose a time zone, such as America/New_York.'),
  countryCode: z
    .string('Choose a country.')
    .trim()
    .toUpperCase()
    .refine(code => code in countries, 'Choose a country, such as US.'),
  dispatchAddress: createOptionalTextSchema('the street address', 200).default(
    '',
  ),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export const newLocationInputSchema = locationInputSchema.extend({
  /** A request that repeats it updates the location that the first one created. */
  idempotencyKey: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .optional(),
});
export type NewLocationInput = z.infer<typeof newLocationInputSchema>;

export const locationSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  timeZone: z.string(),
  countryCode: z.string(),
  dispatchAddress: z.string(),
  currentModeId: idSchema,
  scheduleEnabled: z.boolean(),
  monitoringEnabled: z.boolean(),
  modes: z.array(modeSchema),
  /** The signed-in user's role. */
  role: roleSchema,
  /** Whether the plan of `ownerId` allows paid features. */
  entitled: z.boolean(),
  nextScheduledChange: z
    .object({ at: timestampSchema, modeId: idSchema })
    .nullable(),
});
export type Location = z.infer<typeof locationSchema>;
