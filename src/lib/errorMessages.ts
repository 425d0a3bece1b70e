import { i18n } from '@/i18n';
import { errors } from '@/i18n/en/errors';
import { showToast } from '@/store/useToastStore';

import { ApiError, hasErrorStatus } from './apiError';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unknown';
  return i18n.t(`errors.${isTranslatedCode(code) ? code : 'unknown'}`);
}

export function showErrorToast(error: unknown, onRetry?: () => void): void {
  const canRetry = onRetry && !hasErrorStatus(error, 401, 404, 409);
  showToast({
    message: getErrorMessage(error),
    tone: 'error',
    action: canRetry ? { label: i18n.t('common.retry'), onPress: onRetry } : undefined,
  });
}
