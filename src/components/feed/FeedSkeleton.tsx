import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const ACTION_COUNT = 5;

export function FeedSkeleton() {
  return (
    <Skeleton className="flex-1 flex-row items-end gap-3 px-4 pb-6">
      <View className="flex-1 gap-3.5">
        <SkeletonBlock className="h-6 w-28 rounded-full" />
        <SkeletonBlock className="h-8 w-48 rounded-lg" />
        <SkeletonBlock className="h-4 w-52 rounded-full" />
        <SkeletonBlock className="h-4 w-32 rounded-full" />
      </View>
      <View className="gap-3">
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="size-11 rounded-full" />
        ))}
      </View>
    </Skeleton>
  );
}
