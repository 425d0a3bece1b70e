import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const ROW_COUNT = 6;

export function ComparisonSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <Skeleton repeatCount={columnCount} className="flex-row gap-3 p-3">
      <View className="flex-1 gap-8">
        <SkeletonBlock className="h-28 rounded-tile" />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="h-11 rounded-xl" />
        ))}
      </View>
    </Skeleton>
  );
}
