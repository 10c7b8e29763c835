import type { ErrorReason } from '@lintel/domain';
import type { CrashReporter } from '../services';

/** The rejection value of every API call. It is a plain object because Redux stores it. */
export interface ApiError {
  reason: ErrorReason | 'timeout' | 'unreachable';
  /** Written for the app's users. */
  message: string;
  field?: string;
  /** Null when no response arrived. */
  status: number | null;
}

/** An expected failure outside the API whose `message` is written for the app's users. */
export class UserFacingError extends Error {}

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'reason' in error &&
    'status' in error
  );
}

export function hasErrorReason(
  error: unknown,
  ...reasons: ApiError['reason'][]
): boolean {
  return isApiError(error) && reasons.includes(error.reason);
}

function isExpectedError(error: unknown): error is ApiError | UserFacingError {
  return isApiError(error) || error instanceof UserFacingError;
}

/** API errors and user-facing errors are not defects, so they are not reported. */
export function reportUnexpectedError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  if (!isExpectedError(error)) {
    crashReporter.reportError(error);
  }
}

/** Returns user-facing text. Messages of other errors are technical, so they are never shown. */
export function getErrorMessage(error: unknown): string {
  return isExpectedError(error)
    ? error.message
    : 'Something went wrong. Try again.';
}
