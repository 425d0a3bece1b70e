import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterButton } from '@/components/search/FilterButton';
import { FilterChips } from '@/components/search/FilterChips';
import { PurposeToggle } from '@/components/search/PurposeToggle';
import { Chip } from '@/components/ui/Chip';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { FLOATING_SHADOW } from '@/constants/theme';

export const MAP_TOOLBAR_HEIGHT = 104;

interface MapToolbarProps {
  isNearbyOpen: boolean;
  onToggleNearby: () => void;
}

export function MapToolbar({ isNearbyOpen, onToggleNearby }: MapToolbarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 gap-1 pt-3"
      style={{ top: insets.top }}
    >
      <View className="flex-row items-center gap-2 px-4">
        <View className="flex-1 rounded-full border border-border" style={FLOATING_SHADOW}>
          <PurposeToggle variant="floating" />
        </View>
        <View className="rounded-full border border-border">
          <FilterButton variant="floating" />
        </View>
      </View>
      <FilterChips
        isPurposeHidden
        className="max-w-full self-start"
        leading={
          <Chip
            role="checkbox"
            icon={LocateFixed}
            label={t('map.nearby.toggle')}
            isSelected={isNearbyOpen}
            onPress={onToggleNearby}
          />
        }
      />
      <OfflineBanner className="self-center rounded-full" />
    </View>
  );
}
