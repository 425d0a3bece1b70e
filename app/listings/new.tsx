import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GuestScreen } from '@/components/listing-form/GuestScreen';
import { NewListingForm } from '@/components/listing-form/NewListingForm';
import { useSignedInUser } from '@/hooks/useSignedInUser';

export default function NewListingScreen() {
  const { t } = useTranslation();
  const user = useSignedInUser();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  // Held here, so that the same draft reopens when an expired session is renewed.
  const [newListingId] = useState(() => randomUUID());
  const listingId = z.uuid().catch(newListingId).parse(draftId);

  if (!user) return <GuestScreen title={t('listingForm.newTitle')} />;
  return <NewListingForm key={listingId} userId={user.id} listingId={listingId} />;
}
