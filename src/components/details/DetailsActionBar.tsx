import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useCallAdvertiser } from '@/hooks/listing/useCallAdvertiser';
import { useIsListingOwner } from '@/hooks/listing/useIsListingOwner';
import { messageAdvertiser } from '@/lib/chat/messageAdvertiser';
import type { Listing } from '@/types/api';

export function DetailsActionBar({ listing }: { listing: Listing }) {
  const isOwner = useIsListingOwner(listing);
  return (
    <ActionBar>
      {isOwner ? <OwnerActions listingId={listing.id} /> : <SeekerActions listing={listing} />}
    </ActionBar>
  );
}

function SeekerActions({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { callAdvertiser, isCallPending } = useCallAdvertiser();

  return (
    <>
      <Button
        icon={MessageCircle}
        label={t('listing.actions.message')}
        className="flex-1"
        onPress={() => messageAdvertiser(listing)}
      />
      {listing.showPhone && (
        <Button
          variant="secondary"
          icon={Phone}
          label={t('listing.actions.call')}
          className="flex-1"
          isLoading={isCallPending}
          onPress={() => callAdvertiser(listing.id)}
        />
      )}
    </>
  );
}

function OwnerActions({ listingId }: { listingId: string }) {
  const { t } = useTranslation();

  return (
    <>
      <Button
        icon={Pencil}
        label={t('common.edit')}
        className="flex-1"
        onPress={() => router.navigate(`/listings/${listingId}/edit`)}
      />
      <Button
        variant="secondary"
        icon={ChartColumn}
        label={t('listing.actions.stats')}
        className="flex-1"
        onPress={() => router.navigate(`/listings/${listingId}/stats`)}
      />
    </>
  );
}
