import { useState } from 'react';

import { MAX_ZOOM, parseBoundingBox } from '@/lib/map/mapGeometry';
import type { ListingFilter } from '@/lib/search/listingFilter';
import { useFilterStore } from '@/store/useFilterStore';
import type { MapCluster, MapListings, MapPin } from '@/types/api';
import type { BoundingBox, MapRegion, MapTarget } from '@/types/geo';

/** The share of the map's height, from the bottom, that a pin's card may cover. */
const CARD_HEIGHT_RATIO = 0.4;

/** A cluster opens no closer than this in one step, so that its surroundings stay in view. */
const STREET_ZOOM = 15;

export interface MapArea {
  bbox: BoundingBox;
  listingCount: number;
  isSinglePoint: boolean;
}

interface Selection {
  pin?: MapPin;
  area?: MapArea;
}

interface MapSelection extends Selection {
  selectMarker: (markerId: string) => void;
  selectArea: (area: MapArea) => void;
  clearSelection: () => void;
}

export function useMapSelection(
  listings: MapListings | undefined,
  region: MapRegion | null,
  setTarget: (target: MapTarget) => void,
): MapSelection {
  const filter = useFilterStore();
  const [selection, setSelection] = useState<Selection & { filter?: ListingFilter }>({});
  const { pin, area }: Selection = selection.filter === filter ? selection : {};

  function selectPin(pressedPin: MapPin, { bbox: [, south, , north], zoom }: MapRegion): void {
    const { lat, lng } = pressedPin;
    setSelection({ pin: pressedPin, filter });
    if (lat < south + (north - south) * CARD_HEIGHT_RATIO)
      setTarget({ center: { lat, lng }, zoom });
  }

  function selectCluster(cluster: MapCluster, { zoom }: MapRegion): void {
    const bbox = parseBoundingBox(cluster.bbox);
    // The server's grid changes at whole zoom levels.
    const minZoom = Math.floor(zoom) + 1;
    if (cluster.isSinglePoint || minZoom >= MAX_ZOOM) {
      setSelection({ area: { ...cluster, bbox, isSinglePoint: true }, filter });
    } else {
      setSelection({});
      setTarget({ bbox, minZoom, maxZoom: Math.max(minZoom + 1, STREET_ZOOM) });
    }
  }

  return {
    pin,
    area,
    selectMarker: (markerId) => {
      if (!listings || !region) return;
      const pressedPin = listings.pins.find(({ id }) => id === markerId);
      const cluster = listings.clusters.find(({ id }) => id === markerId);
      if (pressedPin) selectPin(pressedPin, region);
      else if (cluster) selectCluster(cluster, region);
    },
    selectArea: (selectedArea) => setSelection({ area: selectedArea, filter }),
    clearSelection: () => setSelection({}),
  };
}
