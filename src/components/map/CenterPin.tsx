import House from 'lucide-react-native/icons/house';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { FLOATING_SHADOW } from '@/constants/theme';

/** A pin whose tip marks the centre of the map under it. */
export function CenterPin() {
  return (
    <View aria-hidden className="absolute inset-0 items-center" style={{ pointerEvents: 'none' }}>
      <View className="z-10 h-1/2 items-center justify-end">
        <View
          className="size-10 items-center justify-center rounded-full border-2 border-gold bg-navy"
          style={FLOATING_SHADOW}
        >
          <Icon icon={House} size={18} color="gold" />
        </View>
        <View className="h-3 w-0.5 bg-foreground" />
      </View>
      <View className="-mt-1 h-2 w-4 rounded-full bg-foreground/25" />
    </View>
  );
}
