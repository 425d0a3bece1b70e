import { useTranslation } from 'react-i18next';

import { GuestAccountScreen } from '@/components/account/GuestAccountScreen';
import { NameForm } from '@/components/account/NameForm';
import { useUpdateUser } from '@/hooks/account/useAccountMutations';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { useSuccessEffect } from '@/hooks/useSuccessEffect';
import { navigateBack } from '@/lib/navigation';

export default function NameScreen() {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const userUpdate = useUpdateUser();
  useSuccessEffect(userUpdate, navigateBack);

  if (!user) return <GuestAccountScreen title={t('account.name.label')} />;

  return (
    <NameForm
      title={t('account.name.editTitle')}
      submitLabel={t('common.save')}
      initialName={user.displayName}
      isSaving={userUpdate.isPending || userUpdate.isSuccess}
      onSubmit={(displayName) => userUpdate.mutate({ displayName })}
    />
  );
}
