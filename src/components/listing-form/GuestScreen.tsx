import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { SignInGate } from '@/components/ui/SignInGate';

/** Replaces the form for a guest, including a user whose session ended while it was open. */
export function GuestScreen({ title }: { title: string }) {
  const { t } = useTranslation();

  return (
    <Screen variant="navy" title={title}>
      <SignInGate
        icon={HousePlus}
        title={t('listingForm.guest.title')}
        hint={t('listingForm.guest.hint')}
      />
    </Screen>
  );
}
