import { useTranslation } from 'react-i18next';

import { useRegistration } from '@/hooks/account/useSignIn';

import { NameForm } from './NameForm';

export function RegistrationStep({ token }: { token: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, isSuccess } = useRegistration(token);

  return (
    <NameForm
      title={t('account.name.firstUseTitle')}
      submitLabel={t('account.name.continue')}
      isSaving={isPending || isSuccess}
      onSubmit={mutate}
    />
  );
}
