import { serverUrlSchema } from '@lintel/domain';
import { z } from 'zod';

/** The settings in mobile/app.json. docs/phone-app.md describes them. */
export const buildSettingsSchema = z.object({
  defaultServerUrl: serverUrlSchema.nullable(),
  passkeyDomain: z.hostname().lowercase().nullable(),
  sentryDsn: z
    .string()
    .regex(/^https:\/\/\w+@\S+\/\d+$/, 'Expected https://KEY@HOST/PROJECT_ID.')
    .nullable(),
});
export type BuildSettings = z.infer<typeof buildSettingsSchema>;
