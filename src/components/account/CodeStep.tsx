import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import type { CodeVerification } from '@/hooks/account/useSignIn';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { getRefusalMessage, isCodeUnusable } from '@/lib/account/accountErrors';
import { CODE_LENGTH, isEmail } from '@/lib/account/accountInput';
import { requireOnline } from '@/lib/guards';
import { formatPhone } from '@/lib/phone';
import { isolateLeftToRight } from '@/lib/textDirection';
import { showToast } from '@/store/useToastStore';

import { AccountFormLayout } from './AccountFormLayout';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  identifier: string;
  verification: CodeVerification;
  onBack: () => void;
}

export function CodeStep({ identifier, verification, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const method = isEmail(identifier) ? 'email' : 'phone';
  const recipient = method === 'email' ? isolateLeftToRight(identifier) : formatPhone(identifier);
  const errorMessage = getRefusalMessage(verification.error);
  useHardwareBack(handleBack);

  function handleBack(): void {
    verification.reset();
    onBack();
  }

  function verifyCode(enteredCode: string): void {
    requireOnline(() => verification.mutate({ identifier, code: enteredCode }));
  }

  function handleCodeChange(enteredCode: string): void {
    if (verification.isPending || enteredCode === code) return;
    setCode(enteredCode);
    verification.reset();
    if (enteredCode.length === CODE_LENGTH) verifyCode(enteredCode);
  }

  function handleCodeResent(): void {
    handleCodeChange('');
    setResendCount((count) => count + 1);
    showToast({ message: t('account.code.resent'), tone: 'success' });
  }

  return (
    <AccountFormLayout
      icon={method === 'email' ? MailOpen : MessageSquareText}
      title={t('account.code.title')}
      hint={t('account.code.hint')}
      identifier={recipient}
      onBack={handleBack}
    >
      <Card>
        <CodeInput code={code} isInvalid={Boolean(errorMessage)} onChange={handleCodeChange} />
        <FieldError message={errorMessage} />
        <Button
          label={t('account.code.verify')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          className="mt-1"
          onPress={() => verifyCode(code)}
        />
      </Card>
      <View className="items-center">
        <ResendCodeButton
          key={resendCount}
          identifier={identifier}
          isCodeUnusable={isCodeUnusable(verification.error)}
          onSent={handleCodeResent}
        />
        <Button
          variant="ghost"
          size="medium"
          label={t(`account.${method}.change`)}
          onPress={handleBack}
        />
      </View>
    </AccountFormLayout>
  );
}
