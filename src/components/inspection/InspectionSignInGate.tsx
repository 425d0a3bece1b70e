import HardHat from 'lucide-react-native/icons/hard-hat';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInGate } from '@/components/ui/SignInGate';

export function InspectionSignInGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <SignInGate
      icon={HardHat}
      title={t('inspection.guest.title')}
      hint={t('inspection.guest.hint')}
    >
      {children}
    </SignInGate>
  );
}
