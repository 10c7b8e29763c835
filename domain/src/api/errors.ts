import { z } from 'zod';

export const ERROR_STATUS = {
  validation: 400,
  invalidCredentials: 400,
  unauthenticated: 401,
  role: 403,
  entitlement: 403,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  gone: 410,
  tooLarge: 413,
  invalidRange: 416,
  unprocessable: 422,
  rateLimited: 429,
  internal: 500,
  device: 502,
  hubOffline: 503,
  unavailable: 503,
  storageFull: 507,
} as const;

export type ErrorReason = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  error: z.object({
    reason: z.enum(Object.keys(ERROR_STATUS) as ErrorReason[]),
    /** Written for the app's users. */
    message: z.string(),
    /** Dotted path of the request field that caused the error. */
    field: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
