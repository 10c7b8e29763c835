import type { ErrorReason } from '@lintel/domain';

interface ApiErrorDetails {
  field?: string;
  retryAfterSec?: number;
}

/** An expected failure. Its `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

/** Also answers for another household's resources, so that their ids cannot be probed. */
export function createNotFoundError(noun: string): ApiError {
  return new ApiError(
    'notFound',
    `That ${noun} no longer exists, or is not shared with you.`,
  );
}

export function requireFound<Value>(
  value: Value | null | undefined,
  noun: string,
): Value {
  if (value === null || value === undefined) {
    throw createNotFoundError(noun);
  }
  return value;
}
