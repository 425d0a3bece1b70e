import { View } from 'react-native';

import { ListingCardSkeleton } from '@/components/listing/ListingCardSkeleton';
import { SkeletonBlock } from '@/components/ui/Skeleton';

export function AdvertiserSkeleton() {
  return (
    <View className="flex-1">
      <SkeletonBlock className="mx-4 mt-4 h-[180px] rounded-2xl" />
      <ListingCardSkeleton />
    </View>
  );
}
