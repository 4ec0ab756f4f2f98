import type { components } from './schema.generated';

type ErrorBody = components['schemas']['ApiError'];

/** The server answered with its own error body. */
export class ApiError extends Error {
  readonly code: ErrorBody['code'];
  readonly status: number;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
  }
}

/** No answer came from the server: offline, a timeout, or the page of a proxy or captive portal. */
export class ConnectionError extends Error {
  readonly code = 'no_connection';
  /** The status of the foreign response; null when there was no response. */
  readonly status: number | null;

  constructor(status: number | null) {
    super(status === null ? 'No response received' : `Unexpected response with status ${status}`);
    this.name = 'ConnectionError';
    this.status = status;
  }
}

export function isRequestError(error: unknown): error is ApiError | ConnectionError {
  return error instanceof ApiError || error instanceof ConnectionError;
}

/** Tells whether the server refused the request permanently, so that a plain retry cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 403 || error.status === 422);
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return error instanceof ApiError && error.code === code;
}
