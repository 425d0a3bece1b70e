import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditListingForm } from '@/components/listing-form/EditListingForm';
import { GuestScreen } from '@/components/listing-form/GuestScreen';
import { useSignedInUser } from '@/hooks/useSignedInUser';
import { FORM_STEPS } from '@/lib/listing-form/steps';

export default function EditListingScreen() {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  const initialStep = FORM_STEPS.find((name) => name === step);

  if (!user) return <GuestScreen title={t('listingForm.editTitle')} />;
  return <EditListingForm userId={user.id} listingId={id} initialStep={initialStep} />;
}
