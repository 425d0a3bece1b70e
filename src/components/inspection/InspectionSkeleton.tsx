import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { INSPECTION_STEPS } from '@/constants/inspection';

export function InspectionSkeleton() {
  return (
    <Skeleton className="gap-3 p-4">
      <Card>
        <SkeletonRow leadingClassName="size-14 rounded-xl" />
      </Card>
      <Card>
        {INSPECTION_STEPS.map((status) => (
          <SkeletonRow key={status} leadingClassName="size-7 rounded-full" />
        ))}
      </Card>
    </Skeleton>
  );
}

export function InspectionListSkeleton() {
  return (
    <Skeleton repeatCount={5} className="gap-3 p-4">
      <Card>
        <SkeletonRow leadingClassName="size-14 rounded-xl" />
        <SkeletonBlock className="h-6 w-28 rounded-full" />
      </Card>
    </Skeleton>
  );
}

function SkeletonRow({ leadingClassName }: { leadingClassName: string }) {
  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <SkeletonBlock className={leadingClassName} />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-2/3 rounded-full" />
        <SkeletonBlock className="h-3 w-1/3 rounded-full" />
      </View>
    </View>
  );
}
