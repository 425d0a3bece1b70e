import type { LucideIcon } from 'lucide-react-native';
import MapIcon from 'lucide-react-native/icons/map';
import SquarePlay from 'lucide-react-native/icons/square-play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { openTab } from '@/lib/navigation';

/** The space that the bar and its margins take above the bottom inset. */
export const RESULT_VIEW_BAR_CLEARANCE = 82;

/** Floats over the results list, and offers the same results as a feed or on the map. */
export function ResultViewBar({ onShowFeed }: { onShowFeed: () => void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const renderButton = (view: 'feed' | 'map', icon: LucideIcon, onPress: () => void) => (
    <PressableScale aria-label={t(`search.views.${view}`)} onPress={onPress}>
      <View className="min-h-12 flex-row items-center gap-2 px-5">
        <Icon icon={icon} size={18} color="gold" />
        <Text weight="semibold" color="on-navy">
          {t(`search.views.${view}`)}
        </Text>
      </View>
    </PressableScale>
  );

  return (
    <View
      className="absolute mb-4 flex-row items-center self-center rounded-full border border-white/25 bg-navy"
      style={[FLOATING_SHADOW, { bottom: insets.bottom }]}
    >
      {renderButton('feed', SquarePlay, onShowFeed)}
      <View className="h-6 w-px bg-white/25" />
      {renderButton('map', MapIcon, () => openTab('/map'))}
    </View>
  );
}
