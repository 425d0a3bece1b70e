import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useGalleryHeight } from '@/hooks/listing/useGalleryHeight';

import { DetailsSection } from './DetailsSection';

export function DetailsSkeleton() {
  const galleryHeight = useGalleryHeight();

  return (
    <Skeleton>
      <View className="bg-border" style={{ height: galleryHeight }} />
      <View className="gap-2">
        <DetailsSection>
          <SkeletonBlock className="h-8 w-48 rounded-lg" />
          <SkeletonBlock className="h-5 w-64 rounded-full" />
          <SkeletonBlock className="h-4 w-36 rounded-full" />
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-24 flex-1 rounded-tile" />
            <SkeletonBlock className="h-24 flex-1 rounded-tile" />
            <SkeletonBlock className="h-24 flex-1 rounded-tile" />
          </View>
        </DetailsSection>
        <DetailsSection>
          <SkeletonBlock className="h-5 w-28 rounded-full" />
          <SkeletonBlock className="h-4 rounded-full" />
          <SkeletonBlock className="h-4 w-3/4 rounded-full" />
        </DetailsSection>
      </View>
    </Skeleton>
  );
}
