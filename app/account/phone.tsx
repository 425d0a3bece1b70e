import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { AccountFormLayout } from '@/components/account/AccountFormLayout';
import { CodeStep } from '@/components/account/CodeStep';
import { GuestAccountScreen } from '@/components/account/GuestAccountScreen';
import { IdentifierCard } from '@/components/account/IdentifierCard';
import { useChangePhone } from '@/hooks/account/useAccountMutations';
import { useIdentifierForm } from '@/hooks/account/useIdentifierForm';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { useSuccessEffect } from '@/hooks/useSuccessEffect';
import { navigateBack } from '@/lib/navigation';
import { formatPhone } from '@/lib/phone';
import { showToast } from '@/store/useToastStore';

export default function PhoneScreen() {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const form = useIdentifierForm();
  const phoneChange = useChangePhone();
  useSuccessEffect(phoneChange, () => {
    showToast({ message: t('account.phone.saved'), tone: 'success' });
    navigateBack();
  });

  if (!user) return <GuestAccountScreen title={t('account.phone.label')} />;
  if (form.recipient) {
    return (
      <CodeStep
        identifier={form.recipient}
        verification={phoneChange}
        onBack={form.clearRecipient}
      />
    );
  }

  return (
    <AccountFormLayout
      icon={Smartphone}
      title={t(user.phone ? 'account.phone.changeTitle' : 'account.phone.addTitle')}
      hint={t(user.phone ? 'account.phone.changeHint' : 'account.phone.addHint')}
      identifier={user.phone ? formatPhone(user.phone) : undefined}
    >
      <IdentifierCard isPhoneOnly form={form} />
    </AccountFormLayout>
  );
}
