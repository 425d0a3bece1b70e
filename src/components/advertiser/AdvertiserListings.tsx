import Ban from 'lucide-react-native/icons/ban';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import { ListingList } from '@/components/listing/ListingList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUnblockUser } from '@/hooks/moderation/useBlocks';
import { requireOnline } from '@/lib/guards';
import type { PagedQueryResult } from '@/lib/pagination';
import type { Listing, PublicProfile } from '@/types/api';

import { AdvertiserCard } from './AdvertiserCard';
import { AdvertiserSkeleton } from './AdvertiserSkeleton';

interface AdvertiserListingsProps {
  profile: PublicProfile;
  query: PagedQueryResult<Listing>;
}

export function AdvertiserListings({ profile, query }: AdvertiserListingsProps) {
  const { t } = useTranslation();
  const unblock = useUnblockUser();
  if (query.isLoading) return <AdvertiserSkeleton />;

  const emptyState = profile.isBlocked ? (
    <EmptyState
      icon={Ban}
      title={t('advertiser.blocked.title')}
      hint={t('advertiser.blocked.hint')}
      action={{
        label: t('moderation.unblock.label'),
        isLoading: unblock.isPending,
        onPress: () => requireOnline(() => unblock.mutate(profile.id)),
      }}
    />
  ) : (
    <EmptyState
      icon={House}
      title={t('advertiser.empty.title')}
      hint={t('advertiser.empty.hint')}
    />
  );

  return (
    <ListingList
      query={query}
      emptyState={null}
      ListHeaderComponent={<AdvertiserCard profile={profile} />}
      ListEmptyComponent={emptyState}
    />
  );
}
