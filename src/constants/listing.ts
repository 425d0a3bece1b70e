import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Hotel from 'lucide-react-native/icons/hotel';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Store from 'lucide-react-native/icons/store';

import type { ListingType } from '@/types/api';

export const LISTING_TYPES = [
  'apartment',
  'villa',
  'duplex',
  'land',
  'shop',
] as const satisfies ListingType[];

export const LISTING_TYPE_ICONS: Record<ListingType, LucideIcon> = {
  apartment: Building,
  villa: House,
  duplex: Hotel,
  land: LandPlot,
  shop: Store,
};
