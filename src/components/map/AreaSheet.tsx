import { useTranslation } from 'react-i18next';

import { useListingFeed } from '@/hooks/listing/useListingFeed';
import type { MapArea } from '@/hooks/map/useMapSelection';
import { useFilterStore } from '@/store/useFilterStore';

import { ListingGoneNotice } from './ListingGoneNotice';
import { MapListingList } from './MapListingList';
import { MapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';

interface AreaSheetProps {
  area: MapArea;
  collapsedHeight: number;
  onClose: () => void;
}

/** Lists the listings in view, or those that share one point. */
export function AreaSheet({ area, collapsedHeight, onClose }: AreaSheetProps) {
  const { t } = useTranslation();
  const query = useListingFeed({ ...useFilterStore(), bbox: area.bbox.join(',') });

  return (
    <MapSheet collapsedHeight={collapsedHeight} onClose={onClose}>
      <MapSheetHeader
        title={t(area.isSinglePoint ? 'map.atThisLocation' : 'map.inThisArea')}
        subtitle={t('map.listingCount', { count: area.listingCount })}
        onClose={onClose}
      />
      <MapListingList query={query} emptyState={<ListingGoneNotice onClose={onClose} />} />
    </MapSheet>
  );
}
