import type { AxiosError } from 'axios';

interface ErrorBody {
  code?: string;
  detail?: string;
  fields?: Record<string, string[]>;
}

/** A failed API request. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  /** Error codes by field name, for a 422 response. */
  readonly fields: Record<string, string[]>;
  readonly retryAfterSeconds: number | null;

  constructor(cause: AxiosError<ErrorBody | undefined>) {
    const { response } = cause;
    super(response?.data?.detail ?? cause.message, { cause });
    this.name = 'ApiError';
    this.status = response?.status ?? null;
    this.code = response ? (response.data?.code ?? 'server_error') : 'network_error';
    this.fields = response?.data?.fields ?? {};
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

/** Whether the server refused the request (4xx), so that repeating it changes nothing. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function hasFieldError(error: unknown, fieldName: string): boolean {
  return error instanceof ApiError && fieldName in error.fields;
}
