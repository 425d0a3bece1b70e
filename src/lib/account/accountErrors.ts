import { i18n } from '@/i18n';
import { ApiError, isClientError } from '@/lib/apiError';
import { getErrorMessage } from '@/lib/errorMessages';

/** The message that a form shows under its field. Other failures get the retry toast. */
export function getRefusalMessage(error: Error | null): string | undefined {
  if (!(error instanceof ApiError) || !isClientError(error)) return undefined;
  if (!error.retryAfterSeconds) return getErrorMessage(error);
  return i18n.t('account.throttled', { count: Math.ceil(error.retryAfterSeconds / 60) });
}

export function isCodeUnusable(error: Error | null): boolean {
  return (
    error instanceof ApiError && ['code_expired', 'code_attempts_exceeded'].includes(error.code)
  );
}
