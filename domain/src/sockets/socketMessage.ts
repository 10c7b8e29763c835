import type { z } from 'zod';

/** WebSocket close codes of the hub and app protocols. */
export const CLOSE_CODE = {
  invalidMessage: 4400,
  unauthenticated: 4401,
  replaced: 4409,
  rateLimited: 4429,
} as const;

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseSocketMessage<Message>(
  schema: z.ZodType<Message>,
  text: string,
): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
