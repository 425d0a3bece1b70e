import { useLocalSearchParams } from 'expo-router';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { AdvertiserListings } from '@/components/advertiser/AdvertiserListings';
import { AdvertiserSkeleton } from '@/components/advertiser/AdvertiserSkeleton';
import { ModerationMenu } from '@/components/moderation/ModerationMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useListingFeed } from '@/hooks/listing/useListingFeed';
import { usePublicProfile } from '@/hooks/moderation/usePublicProfile';
import { navigateBack } from '@/lib/navigation';

export default function AdvertiserScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profileQuery = usePublicProfile(id);
  const listingsQuery = useListingFeed({ ownerId: id });

  return (
    <Screen
      title={t('advertiser.title')}
      actions={profileQuery.data && <ModerationMenu user={profileQuery.data} />}
    >
      <QueryView
        query={profileQuery}
        skeleton={<AdvertiserSkeleton />}
        notFoundState={
          <EmptyState
            icon={UserRoundX}
            title={t('advertiser.notFound.title')}
            hint={t('advertiser.notFound.hint')}
            action={{ label: t('common.back'), onPress: navigateBack }}
          />
        }
      >
        {(profile) => <AdvertiserListings profile={profile} query={listingsQuery} />}
      </QueryView>
    </Screen>
  );
}
