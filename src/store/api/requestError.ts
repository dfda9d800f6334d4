import type { ApiError } from './generatedApi';

/** The request timed out, did not reach the server, or was answered by something else. */
export interface OfflineError {
  kind: 'offline';
}

/** The server refused the request. `message` and `fields` are in the user's language. */
export interface ApiResponseError extends ApiError {
  kind: 'api';
  status: number;
}

export type RequestError = OfflineError | ApiResponseError;

export const OFFLINE_ERROR: OfflineError = { kind: 'offline' };

function getErrorKind(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'kind' in error ? error.kind : undefined;
}

export function isOfflineError(error: unknown): error is OfflineError {
  return getErrorKind(error) === 'offline';
}

export function isApiError(error: unknown): error is ApiResponseError {
  return getErrorKind(error) === 'api';
}

/** Reports a 4xx status other than 408 and 429: repeating the same request cannot succeed. */
export function isRefusal(error: unknown): error is ApiResponseError {
  return isApiError(error) && error.status < 500 && error.status !== 408 && error.status !== 429;
}
