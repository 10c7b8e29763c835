import { join, resolve } from 'node:path';
import {
  logLevelSchema,
  parseEnvironment,
  serverUrlSchema,
} from '@lintel/domain';
import { z } from 'zod';

const MEBIBYTE = 1024 * 1024;
const SPOOL_SIZE_MESSAGE = 'Expected a whole number of at least 64.';

const pathSchema = z
  .string('Expected the path of a directory.')
  .transform(path => resolve(path));

const environmentSchema = z.object({
  SERVER_URL: serverUrlSchema,
  DATA_DIR: pathSchema,
  MODEL_DIR: pathSchema.optional(),
  MODEL_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http or https URL.' })
    .optional(),
  SPOOL_MAX_MB: z.coerce
    .number(SPOOL_SIZE_MESSAGE)
    .int(SPOOL_SIZE_MESSAGE)
    .min(64, SPOOL_SIZE_MESSAGE)
    .default(4096),
  LOG_LEVEL: logLevelSchema,
});

interface HubSettings {
  serverUrl: string;
  dataDirectory: string;
  modelDirectory: string;
  modelBaseUrl: string | undefined;
  spoolMaxBytes: number;
  logLevel: string;
}

export function parseSettings(environment: NodeJS.ProcessEnv): HubSettings {
  const data = parseEnvironment(environmentSchema, environment);
  return {
    serverUrl: data.SERVER_URL,
    dataDirectory: data.DATA_DIR,
    modelDirectory: data.MODEL_DIR ?? join(data.DATA_DIR, 'models'),
    modelBaseUrl: data.MODEL_BASE_URL,
    spoolMaxBytes: data.SPOOL_MAX_MB * MEBIBYTE,
    logLevel: data.LOG_LEVEL,
  };
}
