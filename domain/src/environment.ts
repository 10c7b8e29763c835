import { z } from 'zod';

export const logLevelSchema = z
  .string()
  .toLowerCase()
  .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
  .default('info');

export function createIntegerSettingSchema(
  min: number,
  max = Infinity,
): z.ZodType<number> {
  const range =
    max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`;
  const message = `Expected a whole number ${range}.`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
}

/**
 * Trims each variable, and treats an empty one as unset. Throws an error with one line for
 * each missing or invalid variable. Values are never echoed, because some are secrets.
 */
export function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name]
      ? `${name} is invalid. ${message}`
      : `${name} is not set.`;
  });
  throw new Error(lines.join('\n'));
}
