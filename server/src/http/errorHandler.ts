import { ERROR_STATUS, type ErrorResponse } from '@lintel/domain';
import type { ErrorRequestHandler, Request } from 'express';
import { ApiError } from '../core/errors';
import type { Logger } from '../core/logger';

/** The matched path template. The URL itself can hold signatures, so it is never logged. */
export function getRouteTemplate(request: Request): string {
  return (request.route as { path: string } | undefined)?.path ?? 'other';
}

/** Express and raw-body report bad requests through a `status` property. */
function convertClientError(error: unknown): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  const { status, type, limit } = error as {
    status?: number;
    type?: string;
    limit?: number;
  };
  if (status === 413) {
    return new ApiError('tooLarge', `The request body exceeds ${limit} bytes.`);
  }
  // A stream is unreadable when its client aborted during authorization.
  if (status === 400 || type === 'stream.not.readable') {
    return new ApiError(
      'validation',
      'The URL is malformed or the body is incomplete.',
    );
  }
  return null;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (err: unknown, request, response, _next) => {
    const clientError = convertClientError(err);
    if (!clientError) {
      logger.error(
        { err, method: request.method, route: getRouteTemplate(request) },
        'Request failed',
      );
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { reason, message, details } =
      clientError ??
      new ApiError('internal', 'The server could not finish that. Try again.');
    if (details.retryAfterSec) {
      response.set('Retry-After', String(details.retryAfterSec));
    }
    const body: ErrorResponse = {
      error: { reason, message, field: details.field },
    };
    response
      .status(ERROR_STATUS[reason])
      .set('Cache-Control', 'no-store')
      .type('json')
      .json(body);
  };
}
