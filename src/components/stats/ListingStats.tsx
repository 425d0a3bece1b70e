import { useState } from 'react';
import { View } from 'react-native';

import { OwnedListingHeader } from '@/components/my-listings/OwnedListingHeader';
import { OwnedListingHeaderSkeleton } from '@/components/my-listings/OwnedListingSkeleton';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useListing } from '@/hooks/listing/useListing';
import { useListingStats } from '@/hooks/my-listings/useOwnedListings';

import { DailyChartCard } from './DailyChartCard';
import { StatTiles } from './StatTiles';

const METRICS = ['views', 'likes'] as const;

function StatsSkeleton() {
  const tileRow = (
    <View className="flex-row gap-3">
      <SkeletonBlock className="h-24 flex-1 rounded-tile" />
      <SkeletonBlock className="h-24 flex-1 rounded-tile" />
    </View>
  );

  return (
    <Skeleton className="gap-3 p-4">
      <Card>
        <OwnedListingHeaderSkeleton />
      </Card>
      {tileRow}
      {tileRow}
      <SkeletonBlock className="h-72 rounded-2xl" />
    </Skeleton>
  );
}

export function ListingStats({ listingId }: { listingId: string }) {
  const { data: listing } = useListing(listingId);
  const statsQuery = useListingStats(listingId);
  const [selectedIndex, setSelectedIndex] = useState<number>();

  return (
    <QueryView query={statsQuery} skeleton={<StatsSkeleton />}>
      {(stats) => (
        <ScrollBody>
          {listing && (
            <Card>
              <OwnedListingHeader listing={listing} />
            </Card>
          )}
          <StatTiles stats={stats} />
          {METRICS.map((metric) => (
            <DailyChartCard
              key={metric}
              metric={metric}
              days={stats.days}
              selectedIndex={selectedIndex ?? stats.days.length - 1}
              onSelect={setSelectedIndex}
            />
          ))}
        </ScrollBody>
      )}
    </QueryView>
  );
}
