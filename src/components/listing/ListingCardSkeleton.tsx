import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ListingCardSkeleton() {
  return (
    <Skeleton repeatCount={3} className="gap-3 p-4">
      <View className="overflow-hidden rounded-2xl border border-border bg-card">
        <SkeletonBlock className="h-[200px]" />
        <View className="gap-3 p-4">
          <SkeletonBlock className="h-6 w-2/5 rounded-md" />
          <SkeletonBlock className="h-4 w-3/5 rounded-md" />
          <SkeletonBlock className="h-3 w-1/3 rounded-md" />
          <SkeletonBlock className="mt-3 h-4 w-3/4 rounded-md" />
        </View>
      </View>
    </Skeleton>
  );
}
