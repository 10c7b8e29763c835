import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../api/primitives';
import { MAX_DEVICES_PER_LOCATION } from '../devices/device';

export const MAX_EXIT_DELAY_SEC = 120;
export const MAX_VERIFICATION_CONTACTS = 5;

const PHONE_MESSAGE =
  'Enter a phone number with its area code, like (212) 555-0123.';
const EXIT_DELAY_MESSAGE = `Choose an exit delay from 0 to ${MAX_EXIT_DELAY_SEC} seconds.`;

/** Removes the separators that people type between the digits. */
export function getDialString(phone: string): string {
  return phone.replace(/[\s()./\u2010-\u2015-]/g, '');
}

export const verificationContactSchema = z.object({
  name: createTextSchema('a name', 40),
  phone: createTextSchema('a phone number', 40)
    .overwrite(phone => phone.normalize('NFKC'))
    .refine(phone => /^\+?\d{7,15}$/.test(getDialString(phone)), PHONE_MESSAGE),
});
export type VerificationContact = z.infer<typeof verificationContactSchema>;

const monitoringFieldsSchema = z.object({
  enabled: z.boolean(),
  exitDelaySec: z
    .int(EXIT_DELAY_MESSAGE)
    .min(0, EXIT_DELAY_MESSAGE)
    .max(MAX_EXIT_DELAY_SEC, EXIT_DELAY_MESSAGE),
  /** A camera without zones still watches its whole picture. */
  zonesOnly: z.boolean(),
  /** Stored as exclusions, so that a camera added later is monitored. */
  excludedDeviceIds: z.array(idSchema).max(MAX_DEVICES_PER_LOCATION),
  /** In the order in which agents call them. */
  contacts: z
    .array(verificationContactSchema)
    .max(
      MAX_VERIFICATION_CONTACTS,
      `Keep to ${MAX_VERIFICATION_CONTACTS} contacts or fewer.`,
    ),
  entryNotes: createOptionalTextSchema('the entry notes', 500),
});

export const monitoringSettingsSchema = monitoringFieldsSchema.refine(
  ({ enabled, contacts }) => !enabled || contacts.length > 0,
  {
    path: ['contacts'],
    error: 'Add someone whom agents can call to verify an alarm.',
  },
);
export type MonitoringSettings = z.infer<typeof monitoringSettingsSchema>;

export const safeWordInputSchema = z.object({
  safeWord: createTextSchema('the safe word', 60),
});

/** `noCameras`: no monitored camera detects motion in Armed Away. */
const monitoringProblemSchema = z.enum([
  'noCameras',
  'camerasOffline',
  'noDetection',
]);
export type MonitoringProblem = z.infer<typeof monitoringProblemSchema>;

export const MONITORING_PROBLEM_MESSAGES: Record<MonitoringProblem, string> = {
  noCameras: 'No monitored camera is set to detect motion in Armed Away.',
  camerasOffline: 'Every monitored camera is offline.',
  noDetection: 'Person detection is not running on the hub.',
};

export const monitoringStatusSchema = z.object({
  /** `paused`: switched on, but the plan has lapsed. */
  state: z.enum(['off', 'paused', 'notProtecting', 'active']),
  /** Set when `state` is `notProtecting`. */
  problem: monitoringProblemSchema.nullable(),
});
export type MonitoringStatus = z.infer<typeof monitoringStatusSchema>;

export const monitoringSchema = monitoringFieldsSchema.extend({
  ...monitoringStatusSchema.shape,
  hasSafeWord: z.boolean(),
});
export type Monitoring = z.infer<typeof monitoringSchema>;
