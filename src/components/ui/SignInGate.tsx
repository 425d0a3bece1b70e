import { useTranslation } from 'react-i18next';

import { useSignedInUser } from '@/hooks/useSignedInUser';
import { openSignIn } from '@/lib/guards';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Shows its children to a signed-in user, and tells a guest what signing in gives. */
export function SignInGate({ children, ...props }: Omit<EmptyStateProps, 'action'>) {
  const { t } = useTranslation();
  const user = useSignedInUser();
  if (user) return children;

  return (
    <EmptyState {...props} action={{ label: t('common.signIn'), onPress: () => openSignIn() }} />
  );
}
