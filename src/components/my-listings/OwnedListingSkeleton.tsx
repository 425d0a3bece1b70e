import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function OwnedListingHeaderSkeleton() {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="size-24 rounded-tile" />
      <View className="flex-1 gap-3">
        <SkeletonBlock className="h-5 w-16 rounded-full" />
        <SkeletonBlock className="h-4 w-4/5 rounded-md" />
        <SkeletonBlock className="h-5 w-1/2 rounded-md" />
      </View>
    </View>
  );
}

export function OwnedListingSkeleton() {
  return (
    <Skeleton repeatCount={4} className="gap-3 p-4">
      <Card>
        <OwnedListingHeaderSkeleton />
        <SkeletonBlock className="h-11 rounded-xl" />
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-11 flex-1 rounded-full" />
          <SkeletonBlock className="h-11 flex-1 rounded-full" />
          <SkeletonBlock className="size-11 rounded-full" />
        </View>
      </Card>
    </Skeleton>
  );
}
