import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import Hotel from 'lucide-react-native/icons/hotel';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scaling from 'lucide-react-native/icons/scaling';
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

export const LISTING_FIELD_ICONS = {
  price: Banknote,
  pricePerM2: Coins,
  area: Scaling,
  bedrooms: BedDouble,
  bathrooms: Bath,
  district: MapPin,
} satisfies Record<string, LucideIcon>;
