import { join, resolve } from 'node:path';
import {
  createIntegerSettingSchema,
  logLevelSchema,
  parseEnvironment,
  serverUrlSchema,
} from '@lintel/domain';
import { z } from 'zod';

const MEBIBYTE = 1024 * 1024;

const pathSchema = z.string().transform(path => resolve(path));

const environmentSchema = z.object({
  SERVER_URL: serverUrlSchema,
  DATA_DIR: pathSchema,
  MODEL_DIR: pathSchema.optional(),
  MODEL_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'Expected an http or https URL.' })
    .optional(),
  SPOOL_MAX_MB: createIntegerSettingSchema(64).default(4096),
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

export function parseDataDirectory(environment: NodeJS.ProcessEnv): string {
  const schema = environmentSchema.pick({ DATA_DIR: true });
  return parseEnvironment(schema, environment).DATA_DIR;
}
