import { useTranslation } from 'react-i18next';

import { AccountFormLayout } from '@/components/account/AccountFormLayout';
import { CodeStep } from '@/components/account/CodeStep';
import { IdentifierCard } from '@/components/account/IdentifierCard';
import { LanguageToggle } from '@/components/account/LanguageToggle';
import { RegistrationStep } from '@/components/account/RegistrationStep';
import { Text } from '@/components/ui/Text';
import { useIdentifierForm } from '@/hooks/account/useIdentifierForm';
import { useSignIn } from '@/hooks/account/useSignIn';

export default function SignInScreen() {
  const { t } = useTranslation();
  const form = useIdentifierForm();
  const signIn = useSignIn();

  if (signIn.data?.user.displayName === '') return <RegistrationStep token={signIn.data.token} />;
  if (form.recipient) {
    return (
      <CodeStep identifier={form.recipient} verification={signIn} onBack={form.clearRecipient} />
    );
  }

  return (
    <AccountFormLayout
      title={t('account.signIn.title')}
      hint={t('account.signIn.hint')}
      headerAction={<LanguageToggle />}
    >
      <IdentifierCard form={form} />
      <Text variant="caption" color="muted" align="center" className="px-6">
        {t('account.signIn.firstUse')}
      </Text>
    </AccountFormLayout>
  );
}
