import { clsx } from 'clsx';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingUploadStatus } from '@/components/listing-form/ListingUploadStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { OnlineButton } from '@/components/ui/OnlineButton';
import { useToggleListingPause } from '@/hooks/my-listings/useOwnedListingMutations';
import { useProcessingPoll } from '@/hooks/my-listings/useProcessingPoll';
import { requireOnline } from '@/lib/guards';
import type { Listing } from '@/types/api';

import { OwnedListingHeader } from './OwnedListingHeader';
import { StatsLink } from './StatsLink';

interface OwnedListingCardProps {
  listing: Listing;
  onDelete: (listing: Listing) => void;
}

export function OwnedListingCard({ listing, onDelete }: OwnedListingCardProps) {
  const { t } = useTranslation();
  const pauseToggle = useToggleListingPause();
  const isPaused = listing.status === 'paused';
  const canTogglePause = listing.status !== 'processing';
  useProcessingPoll(listing);

  return (
    <Card>
      <OwnedListingHeader listing={listing} />
      <ListingUploadStatus listing={listing} />
      {listing.activatedAt !== null && <StatsLink listing={listing} />}
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          variant="secondary"
          size="medium"
          icon={Pencil}
          label={t('common.edit')}
          className="grow"
          onPress={() => router.navigate(`/listings/${listing.id}/edit`)}
        />
        <View className={clsx('flex-row items-center gap-1.5', canTogglePause && 'grow')}>
          {canTogglePause && (
            <OnlineButton
              variant={isPaused ? 'primary' : 'secondary'}
              size="medium"
              icon={isPaused ? Play : Pause}
              label={t(isPaused ? 'myListings.resume' : 'myListings.pause')}
              className="grow"
              // A recycled cell keeps the mutation of the listing that it showed before.
              isLoading={pauseToggle.isPending && pauseToggle.variables.id === listing.id}
              onPress={() => pauseToggle.mutate(listing)}
            />
          )}
          <IconButton
            icon={Trash}
            variant="danger"
            label={t('common.delete')}
            onPress={() => requireOnline(() => onDelete(listing))}
          />
        </View>
      </View>
    </Card>
  );
}
