import { TimeoutError } from 'ky';
import { z } from 'zod';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** A response with an error status. `message` is the server's text for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** A request that got no response. */
export class ConnectionError extends Error {
  readonly isTimeout: boolean;

  constructor(cause: unknown) {
    super('The request got no response', { cause });
    this.name = 'ConnectionError';
    this.isTimeout = cause instanceof TimeoutError;
  }
}

/** Accepts any `body`, because a proxy can answer with a page of its own. */
export function parseApiError(status: number, body: string): ApiError {
  try {
    const { code, message } = errorBodySchema.parse(JSON.parse(body));
    return new ApiError(status, code, message);
  } catch {
    return new ApiError(status, 'internal', 'The response body is not {code, message}');
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** A timeout is not retried automatically: the user has already waited 15 s and gets Retry. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ConnectionError) return !error.isTimeout;
  return error instanceof ApiError && error.status >= 500;
}

/** Describes a failure in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ConnectionError) {
    return error.isTimeout
      ? 'The server took too long to answer. Try again.'
      : 'Needs connection. Check your network and try again.';
  }
  if (error instanceof ApiError && error.code !== 'internal') return error.message;
  return 'Something went wrong. Try again.';
}
