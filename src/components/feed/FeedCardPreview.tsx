import { View } from 'react-native';

import { ThemeView } from '@/components/ui/ThemeView';
import { useVideoPlayers } from '@/hooks/playback/useVideoPlayers';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { Listing } from '@/types/api';

import { FeedCardInfo } from './FeedCardInfo';
import { FeedCardMedia } from './FeedCardMedia';

/** A listing as the feed will show it, without the actions. Its media may be local files. */
export function FeedCardPreview({ listing }: { listing: Listing }) {
  const [player] = useVideoPlayers(1);
  const isScreenVisible = useIsScreenVisible();

  return (
    <ThemeView colorScheme="dark" className="h-[460px] overflow-hidden rounded-2xl bg-navy">
      <FeedCardMedia listing={listing} player={player} isActive={isScreenVisible} />
      <View className="pointer-events-none flex-1 flex-row items-end px-4 pb-6">
        <FeedCardInfo isPreview listing={listing} />
      </View>
    </ThemeView>
  );
}
