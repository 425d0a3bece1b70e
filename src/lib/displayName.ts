import { i18n } from '@/i18n';

/** An account has an empty name until its first sign-in is completed. */
export function getDisplayName(user: { displayName: string }): string {
  return user.displayName || i18n.t('common.unnamedUser');
}
