import {
  createIntegerSettingSchema,
  logLevelSchema,
  parseEnvironment,
  serverUrlSchema,
} from '@lintel/domain';
import { z } from 'zod';
import { RECEIVER_SETTINGS } from './receiverSettings';

const portSchema = createIntegerSettingSchema(0, 65535);

function createCommaListSchema(
  item: z.ZodType<string, string>,
): z.ZodType<string[]> {
  return z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(item))
    .default([]);
}

const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'Expected postgres://user:password@host/database.',
    ),
  DATABASE_POOL_SIZE: createIntegerSettingSchema(2).default(10),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected smtps://user:password@host or smtp://host:port.',
  }),
  MAIL_FROM: z
    .string()
    .includes('@', 'Expected a sender such as Lintel <lintel@example.com>.'),
  PUBLIC_URL: serverUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8080),
  INTERNAL_URL: z
    .url({ protocol: /^https?$/, error: 'Expected http://host:port.' })
    .optional(),
  TRUSTED_PROXIES: createCommaListSchema(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'Expected IP addresses or CIDR ranges.',
    ),
  ),
  METRICS_PORT: portSchema.optional(),
  SECRET_KEY: z
    .string()
    .min(32, 'Expected at least 32 random characters: openssl rand -hex 32.'),
  MEDIA_DIR: z.string().default('.data/media'),
  DAILY_UPLOAD_GB: createIntegerSettingSchema(1, 1000).default(50),
  S3_BUCKET_URL: z
    .url({ protocol: /^https?$/, error: 'Expected https://host/bucket.' })
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TRIAL_DAYS: createIntegerSettingSchema(0, 3650).default(30),
  LOG_LEVEL: logLevelSchema,
  ...RECEIVER_SETTINGS,
  PASSKEY_ORIGINS: createCommaListSchema(serverUrlSchema),
  IOS_APP_IDS: createCommaListSchema(z.string()),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: createCommaListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
        'Expected SHA-256 fingerprints as keytool prints them.',
      ),
  ),
});

export type Config = z.infer<typeof configSchema>;

export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  return parseEnvironment(
    configSchema.refine(
      config => config.RECEIVER_URL || !config.RECEIVER_BACKUP_URL,
      { path: ['RECEIVER_URL'] },
    ),
    environment,
  );
}
