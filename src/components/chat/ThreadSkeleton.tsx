import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function ThreadSkeleton() {
  return (
    <Skeleton repeatCount={3} className="gap-2.5 p-3">
      <SkeletonBlock className="h-11 w-3/5 self-end rounded-[18px]" />
      <SkeletonBlock className="h-16 w-3/4 rounded-[18px]" />
      <SkeletonBlock className="h-11 w-2/5 rounded-[18px]" />
    </Skeleton>
  );
}
